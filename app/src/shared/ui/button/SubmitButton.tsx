import type { ReactNode } from "react";
import type { Action } from "@/shared/hooks/useAction";
import { Problem } from "@/shared/ui/field/Problem";
import { Column } from "@/shared/ui/layout/Column";
import { Button, type ButtonProps } from "./Button";

type Props = Omit<ButtonProps, "isBusy"> & { action: Pick<Action<never>, "isBusy" | "problem"> };

/** A form's main button, under the reason why it last failed. */
export const SubmitButton = ({ action, ...button }: Props): ReactNode => (
  <Column gap="sm">
    <Problem message={action.problem} />
    <Button look="primary" {...button} isBusy={action.isBusy} />
  </Column>
);
