import type { PropsWithChildren, ReactNode } from "react";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Problem } from "./Problem";

type Props = PropsWithChildren<{
  label: string;
  count?: { used: number; max: number };
  hint?: string;
  error?: string;
}>;

/** An input's label, counter and error. */
export const FieldFrame = ({ label, count, hint, error, children }: Props): ReactNode => (
  <Column gap="xs">
    <Row isSpread>
      <Text variant="label" color="faint">
        {label}
      </Text>
      {count && (
        <Text
          variant="tiny"
          color={count.used > count.max ? "bad" : "faint"}
        >{`${count.used}/${count.max}`}</Text>
      )}
    </Row>
    {children}
    {hint && !error ? (
      <Text variant="small" color="faint">
        {hint}
      </Text>
    ) : (
      <Problem message={error} />
    )}
  </Column>
);
