import { profilePath } from "@tackwall/contract/links";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Designer } from "@/lib/api/generated/types.gen";
import { FollowButton } from "@/shared/designer/follow-button/FollowButton";
import { HireBadge } from "@/shared/designer/hire-badge/HireBadge";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SIZE, SPACE } from "@/theme/tokens";

/** A designer's name as a link to their profile, beside an action. */
export const DesignerRow = ({
  designer,
  children,
}: PropsWithChildren<{ designer: Designer }>): ReactNode => (
  <Row gap="md" style={styles.row}>
    <Touchable href={profilePath(designer.username)} style={styles.link}>
      <Avatar person={designer} size="md" />
      <Column isGrowing>
        <Text variant="strong" numberOfLines={1}>
          {designer.displayName}
        </Text>
        {designer.availableForHire ? (
          <HireBadge />
        ) : (
          <Text variant="mono" color="faint" numberOfLines={1}>
            {designer.headline || `@${designer.username}`}
          </Text>
        )}
      </Column>
    </Touchable>
    {children ?? <FollowButton designer={designer} />}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.touch,
  },
});
