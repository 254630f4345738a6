import { isLongName } from "@tackwall/contract/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { User } from "@/lib/api/generated/types.gen";
import { Handle } from "@/shared/designer/handle/Handle";
import { HireBadge } from "@/shared/designer/hire-badge/HireBadge";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Icon } from "@/shared/ui/icon/Icon";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";
import { ProfileCounts } from "./ProfileCounts";

/** A profile's header. On a phone long lines are clamped, so that work shows without scrolling. */
export const ProfileIntro = ({ user, isRoomy }: { user: User; isRoomy?: boolean }): ReactNode => {
  const clamp = (lines: number): number | undefined => (isRoomy ? undefined : lines);
  const [largeName, smallName] = isRoomy
    ? (["hero", "display"] as const)
    : (["display", "title"] as const);
  return (
    <View>
      <View style={[styles.identity, !isRoomy && styles.beside]}>
        <Avatar person={user} size={isRoomy ? "xl" : "lg"} />
        <Column isGrowing={!isRoomy} gap={isRoomy ? "xs" : undefined}>
          <Text
            variant={isLongName(user.displayName) ? smallName : largeName}
            headingLevel={1}
            numberOfLines={clamp(2)}
          >
            {user.displayName}
          </Text>
          {user.headline !== "" && <Text numberOfLines={clamp(1)}>{user.headline}</Text>}
          <Row gap="md" isWrapping>
            {isRoomy && <Handle user={user} />}
            {user.location !== "" && (
              <Row gap="xs" style={styles.location}>
                <Icon name="mapPin" size="xs" color="faint" />
                <Text variant="mono" color="faint" numberOfLines={clamp(1)}>
                  {user.location}
                </Text>
              </Row>
            )}
            {user.availableForHire && !isRoomy && <HireBadge />}
          </Row>
        </Column>
      </View>
      {user.bio !== "" && (
        <Text color="soft" numberOfLines={clamp(2)} style={styles.bio}>
          {user.bio}
        </Text>
      )}
      <ProfileCounts user={user} />
    </View>
  );
};

const styles = StyleSheet.create({
  identity: { gap: SPACE.md },
  beside: { flexDirection: "row", alignItems: "center" },
  location: { maxWidth: "100%" },
  bio: { marginTop: SPACE.sm },
});
