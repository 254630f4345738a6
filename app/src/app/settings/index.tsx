import type { ReactNode } from "react";
import { SettingsScreen } from "@/pages/settings/screens/SettingsScreen";

export default (): ReactNode => <SettingsScreen />;
