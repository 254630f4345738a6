import type { ReactNode } from "react";
import { Text } from "@/shared/ui/text/Text";

export const Problem = ({ message }: { message: string | undefined }): ReactNode =>
  message ? (
    <Text role="alert" aria-live="polite" variant="small" color="bad">
      {message}
    </Text>
  ) : null;
