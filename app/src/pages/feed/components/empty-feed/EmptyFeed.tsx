import type { Feed } from "@tackwall/contract/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { uploadAction } from "@/shared/shot/upload-action";
import { Notice } from "@/shared/ui/notice/Notice";

export const EmptyFeed = ({ feed, isFiltered }: { feed: Feed; isFiltered: boolean }): ReactNode => {
  if (feed === "following") {
    return (
      <Notice
        icon="users"
        title={t("feed.noFollows")}
        action={{
          look: "primary",
          label: t("common.browsePopular"),
          onPress: () => router.setParams({ feed: undefined }),
        }}
      />
    );
  }
  if (isFiltered) {
    return (
      <Notice
        icon="search"
        title={t("feed.noMatches")}
        action={{
          label: t("feed.clearFilters"),
          onPress: () => router.setParams({ category: undefined, window: undefined }),
        }}
      />
    );
  }
  return (
    <Notice
      icon="imagePlus"
      title={t("feed.bare")}
      message={t("feed.beFirst")}
      action={uploadAction()}
    />
  );
};
