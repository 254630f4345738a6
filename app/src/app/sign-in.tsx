import type { ReactNode } from "react";
import { SignInScreen } from "@/pages/auth/screens/SignInScreen";

export default (): ReactNode => <SignInScreen />;
