import type { ReactNode } from "react";
import { Screen } from "@/shared/ui/screen/Screen";
import { TopBar, type TopBarProps } from "@/shared/ui/screen/TopBar";
import { useLayout } from "@/theme/useLayout";
import { PagedList, type PagedListProps } from "./PagedList";

type Props<Item> = Omit<PagedListProps<Item>, "gutter"> &
  Pick<TopBarProps, "exit"> & { title: string };

/** A screen that is one paged column of rows. */
export const ListScreen = <Item extends { id: string }>({
  title,
  exit,
  ...list
}: Props<Item>): ReactNode => {
  const { columnGutter } = useLayout();
  return (
    <Screen title={title}>
      <TopBar title={title} exit={exit} gutter={columnGutter} />
      <PagedList {...list} gutter={columnGutter} />
    </Screen>
  );
};
