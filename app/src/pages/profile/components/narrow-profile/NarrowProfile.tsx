import { PROFILE_TABS } from "@tackwall/contract/profile";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { User } from "@/lib/api/generated/types.gen";
import { ProfileButtons } from "@/pages/profile/components/profile-buttons/ProfileButtons";
import { ProfileTabs } from "@/pages/profile/components/profile-tabs/ProfileTabs";
import { ProfileTools } from "@/pages/profile/components/profile-tools/ProfileTools";
import { ProfileWork } from "@/pages/profile/components/profile-work/ProfileWork";
import { useProfileScroll } from "@/pages/profile/hooks/useProfileScroll";
import type { ProfileView } from "@/pages/profile/profile-view";
import { Handle } from "@/shared/designer/handle/Handle";
import { ProfileIntro } from "@/shared/designer/profile-intro/ProfileIntro";
import { Column } from "@/shared/ui/layout/Column";
import { TopBar, type TopBarProps } from "@/shared/ui/screen/TopBar";
import { Text } from "@/shared/ui/text/Text";
import { SIZE, SPACE } from "@/theme/tokens";

type Props = Pick<TopBarProps, "exit"> & { user: User; view: ProfileView };

export const NarrowProfile = ({ user, view, exit }: Props): ReactNode => {
  const { scroll, isNameHidden, isStuck, onIntroLayout, onFrameLayout } = useProfileScroll(
    view.tab,
  );
  const tabs = <ProfileTabs user={user} tabs={PROFILE_TABS} current={view.tab} gutter={SPACE.lg} />;

  return (
    <>
      <TopBar
        exit={exit}
        title={
          isNameHidden ? (
            <Text variant="title" numberOfLines={1}>
              {user.displayName}
            </Text>
          ) : (
            <Handle user={user} />
          )
        }
      >
        <ProfileTools user={user} category={view.category} />
      </TopBar>
      <Column isGrowing onLayout={onFrameLayout}>
        <ProfileWork
          user={user}
          view={view}
          gutter={SPACE.lg}
          {...scroll}
          header={
            <>
              <View onLayout={onIntroLayout} style={styles.intro}>
                <ProfileIntro user={user} />
                <ProfileButtons user={user} />
              </View>
              <View style={styles.tabsPlace}>{!isStuck && tabs}</View>
            </>
          }
        />
        {isStuck && <View style={styles.stuck}>{tabs}</View>}
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  tabsPlace: { height: SIZE.touch },
  stuck: { position: "absolute", top: 0, left: 0, right: 0 },
});
