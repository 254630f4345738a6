import type { PropsWithChildren, ReactNode } from "react";
import { Text } from "@/shared/ui/text/Text";
import { Column } from "./Column";

export const Section = ({ title, children }: PropsWithChildren<{ title: string }>): ReactNode => (
  <Column gap="xs">
    <Text variant="label" color="faint" headingLevel={2} numberOfLines={1}>
      {title}
    </Text>
    {children}
  </Column>
);
