import { type Field, problemWith } from "@tackwall/contract/fields";
import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { t } from "@/lib/i18n/translate";
import { Chip } from "@/shared/ui/chip/Chip";
import { Row } from "@/shared/ui/layout/Row";
import { FieldFrame } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";

type Props<Values extends FieldValues> = TextBoxProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string[]>;
  rule: Field<string[]>;
  hint: string;
  labelOf?: (item: string) => string;
};

/** Short texts as removable chips. What is still in the box counts too, so nothing typed is lost. */
export const ListField = <Values extends FieldValues>({
  control,
  name,
  rule,
  hint,
  labelOf = String,
  ...box
}: Props<Values>): ReactNode => {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: (typed) => problemWith(rule, typed) } });
  const [typing, setTyping] = useState("");
  const chips = rule.tidy(typing ? value.slice(0, -1) : value);
  const [wasRefused, setWasRefused] = useState(false);
  // Half a link isn't wrong yet.
  const error = wasRefused || fieldState.invalid ? problemWith(rule, value) : undefined;

  const update = (items: string[], rest: string): void => {
    setTyping(rest);
    onChange(rest ? [...items, rest] : items);
  };
  const commit = (text: string): void => {
    const isRefused = problemWith(rule, [...chips, text]) !== undefined;
    setWasRefused(isRefused);
    if (isRefused) update(chips, text);
    else update(rule.tidy([...chips, text]), "");
  };
  const endsItem = (text: string): boolean => rule.tidy([`a${text.slice(-1)}b`]).length > 1;

  return (
    <FieldFrame
      label={box.label}
      count={{ used: rule.tidy(value).length, max: rule.max }}
      hint={hint}
      error={error}
    >
      <TextBox
        {...box}
        isInvalid={error !== undefined}
        ref={ref}
        value={typing}
        onChangeText={(text) => (endsItem(text) ? commit(text) : update(chips, text))}
        onSubmitEditing={() => commit(typing)}
        blurOnSubmit={false}
        enterKeyHint="done"
      />
      {chips.length > 0 && (
        <Row isWrapping>
          {chips.map((item) => (
            <Chip
              key={item}
              label={labelOf(item)}
              icon="close"
              aria-label={t("common.removeItem", { item: labelOf(item) })}
              onPress={() =>
                update(
                  chips.filter((other) => other !== item),
                  typing,
                )
              }
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
};
