import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";

export default (): ReactNode => <Deferred.SettingsScreen />;
