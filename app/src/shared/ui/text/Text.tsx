import type { ReactNode } from "react";
import { Text as RawText, StyleSheet, type TextProps } from "react-native";
import { useColors } from "@/theme/scheme";
import type { ColorName } from "@/theme/tokens";
import { type TextVariant, TYPOGRAPHY } from "@/theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  headingLevel?: 1 | 2;
  isCentered?: boolean;
};

export const Text = ({
  variant = "body",
  color = "text",
  headingLevel,
  isCentered,
  style,
  ...rest
}: Props): ReactNode => (
  <RawText
    {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
    maxFontSizeMultiplier={2}
    {...rest}
    style={[
      styles.text,
      variants[variant],
      { color: useColors()[color] },
      rest.numberOfLines !== undefined && styles.clamped,
      isCentered && styles.centered,
      style,
    ]}
  />
);

const variants = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  // A clamped line labels what is beside it, so right-to-left text stays there too.
  clamped: { textAlign: "left" },
  centered: { textAlign: "center" },
});
