import { router } from "expo-router";
import type { ReactNode } from "react";
import type { User } from "@/lib/api/generated/types.gen";
import { useIsMe } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import type { ProfileView } from "@/pages/profile/profile-view";
import { uploadAction } from "@/shared/shot/upload-action";
import { Notice } from "@/shared/ui/notice/Notice";

export const EmptyWork = ({ user, view }: { user: User; view: ProfileView }): ReactNode => {
  const isMine = useIsMe(user.id);
  if (user.blockedByMe)
    return <Notice icon="ban" title={t("safety.youBlocked")} message={t("safety.workHidden")} />;
  if (view.tab === "buckets") {
    return (
      <Notice
        icon="folder"
        title={t("bucket.none")}
        message={isMine ? t("bucket.howToSave") : undefined}
      />
    );
  }
  if (view.category) {
    return (
      <Notice
        icon="search"
        title={t("profile.noneInCategory")}
        action={{
          label: t("profile.showAll"),
          onPress: () => router.setParams({ category: undefined }),
        }}
      />
    );
  }
  return isMine ? (
    <Notice icon="imagePlus" title={t("profile.pinFirst")} action={uploadAction()} />
  ) : (
    <Notice icon="imagePlus" title={t("profile.noShots")} message={t("profile.followForFirst")} />
  );
};
