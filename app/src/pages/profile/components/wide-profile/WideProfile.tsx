import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Deferred } from "@/deferred/deferred";
import type { User } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { goBack } from "@/lib/navigation/go";
import { useIsFirstInStack } from "@/lib/navigation/useIsFirstInStack";
import { ProfileButtons } from "@/pages/profile/components/profile-buttons/ProfileButtons";
import { ProfileTabs } from "@/pages/profile/components/profile-tabs/ProfileTabs";
import { ProfileTools } from "@/pages/profile/components/profile-tools/ProfileTools";
import { ProfileWork } from "@/pages/profile/components/profile-work/ProfileWork";
import type { ProfileView } from "@/pages/profile/profile-view";
import { ProfileIntro } from "@/shared/designer/profile-intro/ProfileIntro";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { SIZE, SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

export const WideProfile = ({ user, view }: { user: User; view: ProfileView }): ReactNode => {
  const { width, gutter } = useLayout();
  const isFirst = useIsFirstInStack();
  const tab = view.tab === "buckets" ? "buckets" : "shots";
  const sideWidth = gutter + SIZE.sidebar + SPACE.lg;
  const endMargin = gutter - SPACE.xxl;

  return (
    <View style={styles.page}>
      <View style={{ width: sideWidth }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.side, { paddingLeft: gutter }]}
        >
          <View>
            <ProfileIntro user={user} isRoomy />
            <Row gap="xxs" style={styles.tools}>
              {!isFirst && (
                <IconButton icon="arrowLeft" label={t("common.back")} onPress={goBack} />
              )}
              <ProfileTools user={user} category={view.category} />
            </Row>
            <ProfileButtons user={user} />
          </View>
          <Deferred.ProfileAbout user={user} />
        </ScrollView>
      </View>
      <Column isGrowing style={{ marginRight: endMargin }}>
        <ProfileWork
          user={user}
          view={{ ...view, tab }}
          gutter={SPACE.xxl}
          frame={{ width: width - sideWidth - endMargin, gutter: SPACE.xxl }}
          header={
            <View style={styles.tabs}>
              <ProfileTabs user={user} tabs={["shots", "buckets"]} current={tab} gutter={0} />
            </View>
          }
        />
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row" },
  side: { gap: SPACE.lg, paddingVertical: SPACE.xxl, paddingRight: SPACE.lg },
  tools: { position: "absolute", top: -SPACE.md, right: -SPACE.md },
  tabs: { marginHorizontal: SPACE.xxl, marginTop: SPACE.lg + SPACE.xs },
});
