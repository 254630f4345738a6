import { useIsMember } from "@/lib/auth/session";
import { api } from "./api";
import { queryClient } from "./cache/query-client";
import { updateRecord } from "./cache/records";
import { type Paged, usePaged } from "./cache/usePaged";
import type { Designer, NewReport, User } from "./generated/types.gen";

export type ReportTarget = { kind: "shot" | "user"; id: string };

export const sendReport = async ({ kind, id }: ReportTarget, body: NewReport): Promise<void> => {
  await (kind === "shot" ? api.reportShot : api.reportUser)({ path: { id }, body });
};

export const useBlocks = (): Paged<Designer> =>
  usePaged(["blocks"], api.listBlocks, { enabled: useIsMember() });

/** Missing until the server has said. */
export const useHasBlocks = (): boolean | undefined => {
  const { items } = useBlocks();
  return useIsMember() && items && items.length > 0;
};

export const setBlocked = async (id: string, isBlocked: boolean): Promise<void> => {
  await (isBlocked ? api.blockUser : api.unblockUser)({ path: { id } });
  updateRecord<User>(id, () => ({ blockedByMe: isBlocked }));
  // A block reaches into every list and count.
  void queryClient.invalidateQueries();
};
