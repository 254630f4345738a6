import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Deferred } from "@/deferred/deferred";
import { useDesignerBuckets } from "@/lib/api/buckets";
import type { Paged } from "@/lib/api/cache/usePaged";
import type { Bucket, ShotSummary, User } from "@/lib/api/generated/types.gen";
import { useDesignerShots, useProfile } from "@/lib/api/profiles";
import { useIsMe } from "@/lib/auth/session";
import { BucketCard } from "@/pages/profile/components/bucket-card/BucketCard";
import { EmptyWork } from "@/pages/profile/components/empty-work/EmptyWork";
import type { ProfileView } from "@/pages/profile/profile-view";
import { CardGrid, type CardGridProps } from "@/shared/paged-list/CardGrid";
import { CategoryFilter } from "@/shared/shot/category-filter/CategoryFilter";
import { ShotCard } from "@/shared/shot/shot-card/ShotCard";
import { SPACE } from "@/theme/tokens";

export type ProfileItem = ShotSummary | Bucket;

type Props = Omit<CardGridProps<ProfileItem>, "list" | "renderCard" | "empty"> & {
  user: User;
  view: ProfileView;
  gutter: number;
};

const NOTHING: Paged<never> = {
  items: [],
  hasMore: false,
  failure: undefined,
  loadMore: () => {},
  refresh: async () => {},
};

/** The list under a profile's tabs. */
export const ProfileWork = ({ user, view, gutter, header, ...grid }: Props): ReactNode => {
  const { tab, category } = view;
  const isMine = useIsMe(user.id);
  const profile = useProfile(user.username);
  const shots = useDesignerShots(user.id, category);
  const buckets = useDesignerBuckets(user.id, tab === "buckets");
  const list: Paged<ProfileItem> = { shots, buckets, about: NOTHING }[tab];
  const portfolio = { category };
  const hasFilter =
    tab === "shots" && !user.blockedByMe && (user.categories.length > 1 || category !== undefined);

  return (
    <CardGrid
      {...grid}
      list={{ ...list, refresh: () => Promise.all([profile.refresh(), list.refresh()]) }}
      renderCard={(item) =>
        "covers" in item ? (
          <BucketCard bucket={item} />
        ) : (
          <ShotCard shot={item} portfolio={portfolio} />
        )
      }
      header={
        <>
          {header}
          {isMine && tab === "shots" && <Deferred.OwnerDesk gutter={gutter} />}
          <View style={styles.filter}>
            {hasFilter && (
              <CategoryFilter
                categories={user.categories}
                value={category}
                onChange={(chosen) => router.setParams({ category: chosen })}
                gutter={gutter}
              />
            )}
          </View>
        </>
      }
      empty={
        tab === "about" ? (
          <View style={{ paddingHorizontal: gutter }}>
            <Deferred.ProfileAbout user={user} hasIntro />
          </View>
        ) : (
          <EmptyWork user={user} view={view} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ filter: { minHeight: SPACE.md, paddingVertical: SPACE.xs } });
