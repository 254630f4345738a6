import { shotIdIn } from "@tackwall/contract/links";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ShotScreen } from "@/pages/shot/screens/ShotScreen";
import { portfolioIn } from "@/shared/shot/shot-href";

const ShotRoute = (): ReactNode => {
  const params = useLocalSearchParams<{ shot: string; in?: string }>();
  return <ShotScreen id={shotIdIn(params.shot)} portfolio={portfolioIn(params.in)} />;
};

export default ShotRoute;
