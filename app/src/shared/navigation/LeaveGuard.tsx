import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";
import { t } from "@/lib/i18n/translate";
import { useBrowserBack, useUnloadWarning } from "@/lib/navigation/browser-exit";
import { goBack } from "@/lib/navigation/go";
import { useAction } from "@/shared/hooks/useAction";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";

type Props = { hasChanges: boolean; isSaved: boolean };

let heldScreens = 0;

export const hasUnsavedChanges = (): boolean => heldScreens > 0;

/** Asks before unsaved changes are dropped, whichever way the screen is left. Leaves once they are saved. */
export const LeaveGuard = ({ hasChanges, isSaved }: Props): ReactNode => {
  const [question, setQuestion] = useState<"asked" | "agreed">();
  const discard = useAction(() => setQuestion("agreed"));
  const isLeaving = isSaved || question === "agreed";

  const ask = (): void => setQuestion("asked");
  const isHeld = hasChanges && !isLeaving;
  usePreventRemove(isHeld, ask);
  useBrowserBack(isHeld, ask);
  useUnloadWarning(isHeld);
  useEffect(() => {
    if (!isHeld) return;
    heldScreens += 1;
    return () => {
      heldScreens -= 1;
    };
  }, [isHeld]);
  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving]);

  return (
    question === "asked" && (
      <ConfirmSheet
        title={t("common.discardTitle")}
        message={t("common.discardMessage")}
        confirmLabel={t("common.discard")}
        cancelLabel={t("common.keepEditing")}
        action={discard}
        onClose={() => setQuestion(undefined)}
      />
    )
  );
};
