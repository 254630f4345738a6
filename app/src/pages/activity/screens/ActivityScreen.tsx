import type { ReactNode } from "react";
import { useActivity } from "@/lib/api/activity";
import { formatDay } from "@/lib/dates";
import { t } from "@/lib/i18n/translate";
import { EventRow } from "@/pages/activity/components/event-row/EventRow";
import { useReading } from "@/pages/activity/hooks/useReading";
import { ListScreen } from "@/shared/paged-list/ListScreen";
import { uploadAction } from "@/shared/shot/upload-action";
import { Notice } from "@/shared/ui/notice/Notice";

export const ActivityScreen = (): ReactNode => {
  const activity = useActivity();
  const { items = [] } = activity;
  useReading(activity.items);
  return (
    <ListScreen
      title={t("common.activity")}
      exit="none"
      list={activity}
      renderItem={({ item, index }) => {
        const previous = items[index - 1];
        const day = formatDay(item.createdAt);
        return (
          <EventRow
            event={item}
            day={previous && formatDay(previous.createdAt) === day ? undefined : day}
          />
        );
      }}
      empty={<Notice icon="bell" title={t("activity.empty")} action={uploadAction()} />}
    />
  );
};
