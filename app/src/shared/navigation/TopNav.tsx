import type { ReactNode } from "react";
import { memo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsMember } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { Wordmark } from "@/shared/ui/wordmark/Wordmark";
import { themedStyles } from "@/theme/scheme";
import { BORDER, SIZE, SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";
import { destinationOf, type Place, type TabsProps } from "./destinations";
import { UnreadBadge } from "./UnreadBadge";

/** Takes the tab bar's place in a wide window. */
export const TopNav = memo((tabs: TabsProps): ReactNode => {
  const styles = useStyles();
  const { gutter } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const isMember = useIsMember();
  const upload = destinationOf("upload", tabs);

  const linkTo = (place: Place): ReactNode => {
    const { label, isCurrent, link } = destinationOf(place, tabs);
    return (
      <Touchable {...link} style={styles.link}>
        <Text variant="strong" color={isCurrent ? "text" : "soft"}>
          {label}
        </Text>
        {place === "activity" && <UnreadBadge />}
      </Touchable>
    );
  };

  return (
    <Row
      role="navigation"
      gap="xl"
      style={[
        styles.bar,
        { paddingLeft: left + gutter, paddingRight: right + gutter, marginTop: top },
      ]}
    >
      <Row isGrowing gap="xl">
        <Touchable
          href="/"
          onPress={() => tabs.navigation.navigate("(home)", { screen: "index", pop: true })}
          style={styles.link}
        >
          <Wordmark />
        </Touchable>
        {linkTo("home")}
        {linkTo("search")}
      </Row>
      {isMember && linkTo("activity")}
      {isMember ? (
        linkTo("profile")
      ) : (
        <Touchable href="/sign-in" style={styles.link}>
          <Text variant="strong">{t("auth.signIn")}</Text>
        </Touchable>
      )}
      <Button {...upload.link} label={upload.label} icon="plus" />
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    minHeight: SIZE.wideBar,
    backgroundColor: colors.page,
    borderBottomWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
  },
}));
