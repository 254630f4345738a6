import { FIELDS } from "@tackwall/contract/fields";
import { type ReactNode, useState } from "react";
import { deleteAccount } from "@/lib/api/auth";
import { removeDraft, useDrafts } from "@/lib/drafts/drafts";
import { t } from "@/lib/i18n/translate";
import { restartAtHome } from "@/lib/navigation/go";
import { showToast } from "@/lib/toast";
import { useWrite } from "@/shared/hooks/useAction";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { FieldFrame } from "@/shared/ui/field/FieldFrame";
import { TextBox } from "@/shared/ui/field/TextBox";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Text } from "@/shared/ui/text/Text";

export const DeleteAccountSheet = ({
  confirmation,
  onClose,
}: {
  confirmation: string;
  onClose: () => void;
}): ReactNode => {
  const drafts = useDrafts();
  const [typed, setTyped] = useState("");
  const label = t("settings.typeToConfirm", { confirmation });
  const remove = useWrite(async () => {
    await deleteAccount(confirmation);
    await Promise.all(drafts.map(removeDraft));
    restartAtHome();
    showToast(t("settings.accountDeleted"));
  });

  return (
    <Sheet
      title={t("settings.deleteAccount")}
      onClose={onClose}
      footer={
        <SubmitButton
          action={remove}
          look="danger"
          label={t("settings.deleteForGood")}
          isDisabled={FIELDS.username.tidy(typed) !== confirmation}
          onPress={() => remove.run()}
        />
      }
    >
      <Text color="soft">{t("settings.deleteWarning")}</Text>
      <FieldFrame label={label}>
        <TextBox
          label={label}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldFrame>
    </Sheet>
  );
};
