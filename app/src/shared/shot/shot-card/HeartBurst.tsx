import { BURST_MS } from "@tackwall/contract/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { BurstHeart } from "./BurstHeart";

const POP = {
  "0%": { opacity: 0, transform: [{ scale: 0.3 }] },
  "20%": { opacity: 1, transform: [{ scale: 1.2 }] },
  "40%, 70%": { opacity: 1, transform: [{ scale: 1 }] },
  "100%": { opacity: 0, transform: [{ scale: 1.4 }] },
};

export const HeartBurst = ({ onDone }: { onDone: () => void }): ReactNode => (
  <Animated.View
    style={[
      StyleSheet.absoluteFill,
      !useReducedMotion() && {
        animationName: POP,
        animationDuration: BURST_MS,
        animationFillMode: "forwards",
      },
    ]}
  >
    <BurstHeart onDone={onDone} />
  </Animated.View>
);
