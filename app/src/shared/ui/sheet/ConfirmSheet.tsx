import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import type { Action } from "@/shared/hooks/useAction";
import { Button } from "@/shared/ui/button/Button";
import { Problem } from "@/shared/ui/field/Problem";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  action: Action<[]>;
  onClose: () => void;
};

/** The question before something that is hard to undo. */
export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  action,
  onClose,
}: Props): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <Text color="soft">{message}</Text>
    <Problem message={action.problem} />
    <Row>
      <Button isGrowing label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
      <Button
        isGrowing
        look="danger"
        label={confirmLabel}
        isBusy={action.isBusy}
        onPress={() => action.run()}
      />
    </Row>
  </Sheet>
);
