import { profilePath } from "@tackwall/contract/links";
import type { Category } from "@tackwall/contract/vocabulary";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Deferred } from "@/deferred/deferred";
import type { User } from "@/lib/api/generated/types.gen";
import { setBlocked } from "@/lib/api/safety";
import { writeAsMember } from "@/lib/auth/gate";
import { useIsMe } from "@/lib/auth/session";
import { shareLink } from "@/lib/device/share";
import { t } from "@/lib/i18n/translate";
import { useWrite } from "@/shared/hooks/useAction";
import { IconButton } from "@/shared/ui/button/IconButton";
import { MenuRow } from "@/shared/ui/menu-row/MenuRow";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";
import { Sheet } from "@/shared/ui/sheet/Sheet";

export const ProfileTools = ({
  user,
  category,
}: {
  user: User;
  category?: Category;
}): ReactNode => {
  const { id, username, displayName } = user;
  const isMine = useIsMe(id);
  const [sheet, setSheet] = useState<"menu" | "report" | "block">();
  const close = (): void => setSheet(undefined);
  const block = useWrite(async () => {
    await setBlocked(id, true);
    close();
  });

  return (
    <>
      <IconButton
        icon="share"
        label={t("profile.share")}
        onPress={() => shareLink(displayName, profilePath(username, category))}
      />
      {isMine ? (
        <>
          <IconButton icon="inbox" label={t("studio.enquiries")} href="/me/enquiries" />
          <IconButton icon="settings" label={t("settings.title")} href="/settings" />
        </>
      ) : (
        <IconButton icon="more" label={t("common.more")} onPress={() => setSheet("menu")} />
      )}
      {sheet === "menu" && (
        <Sheet title={displayName} onClose={close}>
          <View>
            <MenuRow
              icon="flag"
              label={t("safety.report_user")}
              onPress={() => writeAsMember(() => setSheet("report"))}
            />
            {!user.blockedByMe && (
              <MenuRow
                icon="ban"
                isDanger
                label={t("safety.block")}
                onPress={() => writeAsMember(() => setSheet("block"))}
              />
            )}
          </View>
        </Sheet>
      )}
      {sheet === "report" && <Deferred.ReportSheet target={{ kind: "user", id }} onClose={close} />}
      {sheet === "block" && (
        <ConfirmSheet
          title={t("safety.blockTitle", { username })}
          message={t("safety.blockMessage")}
          confirmLabel={t("safety.block")}
          action={block}
          onClose={close}
        />
      )}
    </>
  );
};
