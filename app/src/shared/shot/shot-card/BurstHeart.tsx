import { BURST_MS } from "@tackwall/contract/tokens";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useColors } from "@/theme/scheme";
import { AVATAR_SIZE, FIXED_COLORS } from "@/theme/tokens";

const HEART = "M12 21 4.2 13.2a5.4 5.4 0 0 1 7.6-7.6l.2.2.2-.2a5.4 5.4 0 0 1 7.6 7.6Z";

/** The heart of a burst, which says when its time is up. */
export const BurstHeart = ({ onDone }: { onDone: () => void }): ReactNode => {
  useEffect(() => void setTimeout(onDone, BURST_MS), [onDone]);
  return (
    <View aria-hidden testID="heart-burst" style={styles.center}>
      <Svg width={AVATAR_SIZE.lg} height={AVATAR_SIZE.lg} viewBox="0 0 24 24">
        <Path
          d={HEART}
          fill={useColors().accent}
          stroke={FIXED_COLORS.onMark}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: "center", justifyContent: "center" },
});
