import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Row } from "@/shared/ui/layout/Row";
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
        />
      ))}
    </Row>
  );
  return gutter === undefined ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {chips}
    </ScrollView>
  );
};
