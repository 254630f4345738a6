import { formatLink } from "@tackwall/contract/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { User } from "@/lib/api/generated/types.gen";
import { formatAgo, formatMonth } from "@/lib/dates";
import { t } from "@/lib/i18n/translate";
import { searchPath } from "@/lib/navigation/go";
import { availabilityTerms } from "@/shared/designer/availability-terms";
import { HireBadge } from "@/shared/designer/hire-badge/HireBadge";
import { Chip } from "@/shared/ui/chip/Chip";
import { Icon } from "@/shared/ui/icon/Icon";
import { Column } from "@/shared/ui/layout/Column";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";
import { Section } from "@/shared/ui/layout/Section";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SIZE, SPACE } from "@/theme/tokens";

/** With `hasIntro`, it also gives in full the lines that a phone's header clamps. */
export const ProfileAbout = ({ user, hasIntro }: { user: User; hasIntro?: boolean }): ReactNode => {
  const { confirmedAt } = user.availability;
  const intro = [user.headline, user.location, user.bio].filter(Boolean).join("\n");
  return (
    <Column gap="lg">
      {user.availableForHire && (
        <Panel gap="xs">
          <HireBadge variant="label" />
          <Text>{availabilityTerms(user.availability)}</Text>
          {confirmedAt !== null && (
            <Text variant="mono" color="faint">
              {t("profile.confirmed", { ago: formatAgo(confirmedAt) })}
            </Text>
          )}
        </Panel>
      )}
      {user.about !== "" && (
        <Section title={t("profile.tab_about")}>
          <Text color="soft" selectable>
            {user.about}
          </Text>
        </Section>
      )}
      {user.specialties.length > 0 && (
        <Section title={t("profile.specialties")}>
          <Row isWrapping>
            {user.specialties.map((specialty) => (
              <Chip key={specialty} label={specialty} href={searchPath(specialty)} />
            ))}
          </Row>
        </Section>
      )}
      {user.links.length > 0 && (
        <Section title={t("profile.links")}>
          <View>
            {user.links.map((link) => (
              <Touchable key={link} url={link} style={styles.link}>
                <Icon name="link" />
                <Text numberOfLines={1}>{formatLink(link)}</Text>
              </Touchable>
            ))}
          </View>
        </Section>
      )}
      {hasIntro && (
        <Section title={t("profile.inShort")}>
          <Text variant="strong">{user.displayName}</Text>
          {intro !== "" && (
            <Text color="soft" selectable>
              {intro}
            </Text>
          )}
        </Section>
      )}
      <Text variant="mono" color="faint">
        {t("profile.joined", { month: formatMonth(user.createdAt) })}
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, minHeight: SIZE.touch },
});
