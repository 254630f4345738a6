import { AUTH_RETURN_PATH } from "@tackwall/contract/links";

/** Android also hands the end of a social sign-in to the router, which must stay where it is. */
export const redirectSystemPath = ({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null => {
  if (!path.includes(AUTH_RETURN_PATH)) return path;
  return initial ? "/" : null;
};
