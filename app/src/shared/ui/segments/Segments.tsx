import type { ReactNode } from "react";
import { View } from "react-native";
import type { Choice } from "@/shared/ui/chip/ChipChoice";
import { Text } from "@/shared/ui/text/Text";
import { selectedProps } from "@/shared/ui/touchable/selected-props";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { BORDER, RADIUS, SIZE } from "@/theme/tokens";

export const Segments = <Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Choice<Value>): ReactNode => {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.frame}>
      {options.map((option) => (
        <Touchable
          key={option}
          {...selectedProps(option === value)}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <Text
              variant="strong"
              color={option === value ? "page" : "soft"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  frame: {
    flexDirection: "row",
    borderWidth: BORDER.rule,
    borderColor: colors.rule,
    borderRadius: RADIUS.box,
  },
  target: { flex: 1, minHeight: SIZE.touch, padding: RADIUS.box },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.box,
  },
  selected: { backgroundColor: colors.text },
}));
