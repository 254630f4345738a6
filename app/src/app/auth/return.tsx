import type { ReactNode } from "react";
import { ProviderReturnScreen } from "@/pages/auth/screens/ProviderReturnScreen";

export default (): ReactNode => <ProviderReturnScreen />;
