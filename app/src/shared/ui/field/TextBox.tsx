import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { themedStyles, useColors } from "@/theme/scheme";
import { BORDER, RADIUS, SIZE, SPACE } from "@/theme/tokens";
import { TYPOGRAPHY } from "@/theme/typography";

const PARAGRAPH_HEIGHT = 96;

export type TextBoxProps = TextInputProps & {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
};

export const TextBox = ({ label, isInvalid, style, ...rest }: TextBoxProps): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.faint}
      cursorColor={colors.accentText}
      maxFontSizeMultiplier={2}
      // iOS keeps the caret above the keyboard only in a box that grows instead of scrolling.
      scrollEnabled={rest.multiline ? false : undefined}
      {...rest}
      style={[styles.box, rest.multiline && styles.paragraph, isInvalid && styles.invalid, style]}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  box: {
    ...TYPOGRAPHY.input,
    minHeight: SIZE.touch,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xxs,
    color: colors.text,
    backgroundColor: colors.panel,
    borderWidth: BORDER.control,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.box,
  },
  // Phones grow the box with its text unasked; `fieldSizing` has browsers do so.
  paragraph: {
    minHeight: PARAGRAPH_HEIGHT,
    verticalAlign: "top",
    ...{ fieldSizing: "content" },
  },
  invalid: { borderColor: colors.bad },
}));
