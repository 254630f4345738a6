import { type Field, problemWith } from "@tackwall/contract/fields";
import { countCharacters } from "@tackwall/contract/text";
import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { FieldFrame } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";

type Props<Values extends FieldValues> = TextBoxProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule: Field<string>;
  hint?: string;
  hasCounter?: boolean;
};

/** A form's text input, checked by the same rule as on the server. Too long a text is flagged, never cut. */
export const TextField = <Values extends FieldValues>({
  control,
  name,
  rule,
  hint,
  hasCounter = true,
  ...box
}: Props<Values>): ReactNode => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (typed) => problemWith(rule, typed) } });
  const used = countCharacters(rule.tidy(value));
  const error = used > rule.max ? problemWith(rule, value) : fieldState.error?.message;
  return (
    <FieldFrame
      label={box.label}
      count={hasCounter ? { used, max: rule.max } : undefined}
      hint={hint}
      error={error}
    >
      <TextBox
        {...box}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
};
