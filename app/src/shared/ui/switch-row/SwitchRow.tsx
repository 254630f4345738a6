import type { ReactNode } from "react";
import { View } from "react-native";
import { Column } from "@/shared/ui/layout/Column";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { FIXED_COLORS, OPACITY, RADIUS, SIZE, SPACE } from "@/theme/tokens";

type Props = {
  label: string;
  hint?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

const KNOB = 20;

export const SwitchRow = ({ label, hint, isOn, isDisabled, onChange }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column isGrowing>
        <Text variant="strong" color={isDisabled ? "faint" : "text"}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="small" color="soft">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, isOn && styles.on, isDisabled && styles.disabled]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: SIZE.touch },
  track: {
    width: SPACE.huge,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fieldBorder,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.accent },
  disabled: { opacity: OPACITY.disabled },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.onMark,
  },
}));
