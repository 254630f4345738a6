import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/scheme";
import { SPACE } from "@/theme/tokens";

export const ProgressBar = ({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  track: { backgroundColor: colors.rule },
  done: { height: SPACE.xs, backgroundColor: colors.accent },
}));
