import type { ReactNode } from "react";
import { useRef } from "react";
import { type LayoutChangeEvent, ScrollView } from "react-native";
import { Row } from "@/shared/ui/layout/Row";
import { SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";
import { Chip } from "./Chip";

export type Choice<Value> = {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | null;
  onChange: (option: Value) => void;
};

/** Chips of which one is chosen. They wrap, or scroll in one line when given that line's side margin. */
export const ChipChoice = <Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  gutter,
}: Choice<Value> & { gutter?: number }): ReactNode => {
  const line = useRef<ScrollView>(null);
  const { width } = useLayout();
  // A link can arrive with a chip chosen that lies past the edge.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const overflow = layout.x + layout.width - width;
    if (overflow > layout.width / 2)
      line.current?.scrollTo({ x: overflow + 2 * SPACE.xxl, animated: false });
  };

  const chips = (
    <Row
      role="group"
      aria-label={label}
      isWrapping={gutter === undefined}
      style={{ paddingHorizontal: gutter }}
    >
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          onLayout={(event) => option === value && reveal(event)}
        />
      ))}
    </Row>
  );
  if (gutter === undefined) return chips;
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {chips}
    </ScrollView>
  );
};
