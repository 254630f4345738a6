import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";
import { t } from "@/lib/i18n/translate";
import { goBack } from "@/lib/navigation/go";
import { useUnloadWarning } from "@/lib/navigation/useUnloadWarning";
import { useAction } from "@/shared/hooks/useAction";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";

/** Asks before unsaved changes are dropped, whichever way the screen is left. Leaves once they are saved. */
export const LeaveGuard = ({
  hasChanges,
  isSaved,
}: {
  hasChanges: boolean;
  isSaved: boolean;
}): ReactNode => {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void }>();
  const discard = useAction(() => held?.leave());

  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );
  useUnloadWarning(hasChanges && !isSaved);
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    held && (
      <ConfirmSheet
        title={t("common.discardTitle")}
        message={t("common.discardMessage")}
        confirmLabel={t("common.discard")}
        cancelLabel={t("common.keepEditing")}
        action={discard}
        onClose={() => setHeld(undefined)}
      />
    )
  );
};
