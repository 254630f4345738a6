import type { ReactNode } from "react";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { Text } from "@/shared/ui/text/Text";

export const Problem = ({ message }: { message: string | undefined }): ReactNode => {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" aria-live="polite" variant="small" color="bad">
      {message}
    </Text>
  ) : null;
};
