import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { Notice } from "@/shared/ui/notice/Notice";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";

export const NotFound = ({ title, message }: { title: string; message: string }): ReactNode => (
  <ColumnScreen title={t("common.notFound")}>
    <Notice
      icon="search"
      title={title}
      message={message}
      action={{ label: t("common.browsePopular"), href: "/", onPress: () => router.dismissTo("/") }}
    />
  </ColumnScreen>
);
