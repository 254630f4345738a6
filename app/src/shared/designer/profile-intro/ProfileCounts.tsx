import { formatCount } from "@tackwall/contract/format";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useFollowersCount } from "@/lib/api/follows";
import type { User } from "@/lib/api/generated/types.gen";
import { type CountedNoun, t } from "@/lib/i18n/translate";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SIZE } from "@/theme/tokens";

const figure = (noun: CountedNoun, count: number): ReactNode => (
  <Text variant="mono" color="faint">
    <Text variant="mono">{formatCount(count)}</Text> {t(`count.${noun}`, { count })}
  </Text>
);

export const ProfileCounts = ({ user }: { user: User }): ReactNode => (
  <Row gap="md" isWrapping>
    {figure("shots", user.shotsCount)}
    <Touchable href={`/${user.username}/followers`} style={styles.link}>
      {figure("followers", useFollowersCount(user))}
    </Touchable>
    <Touchable href={`/${user.username}/following`} style={styles.link}>
      {figure("following", user.followingCount)}
    </Touchable>
  </Row>
);

const styles = StyleSheet.create({ link: { minHeight: SIZE.touch, justifyContent: "center" } });
