import type { ReactNode } from "react";
import type { Remote } from "@/lib/api/cache/useRemote";
import { RetryNotice } from "@/shared/ui/notice/RetryNotice";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { NotFound } from "./NotFound";

type Props = {
  remote: Remote<unknown>;
  title: string;
  missing?: { title: string; message: string };
  skeleton?: ReactNode;
};

/** The whole screen while its subject is on its way, couldn't be read, or doesn't exist. */
export const Unloaded = ({ remote, title, missing, skeleton }: Props): ReactNode => {
  if (missing && remote.isMissing) return <NotFound {...missing} />;
  return (
    <ColumnScreen title={title}>
      {remote.hasFailed ? <RetryNotice onRetry={remote.refresh} /> : (skeleton ?? <RowsSkeleton />)}
    </ColumnScreen>
  );
};
