import { bucketPath, profilePath } from "@tackwall/contract/links";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { setSaved, useBucket, useBucketShots } from "@/lib/api/buckets";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { useIsMe } from "@/lib/auth/session";
import { shareLink } from "@/lib/device/share";
import { counted, t } from "@/lib/i18n/translate";
import { BucketTools } from "@/pages/bucket/components/bucket-tools/BucketTools";
import { useWrite } from "@/shared/hooks/useAction";
import { Unloaded } from "@/shared/navigation/Unloaded";
import { CardGrid } from "@/shared/paged-list/CardGrid";
import { ShotCard } from "@/shared/shot/shot-card/ShotCard";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Column } from "@/shared/ui/layout/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { Screen } from "@/shared/ui/screen/Screen";
import { TopBar } from "@/shared/ui/screen/TopBar";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SIZE, SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

export const BucketScreen = ({ id }: { id: string }): ReactNode => {
  const remote = useBucket(id);
  const shots = useBucketShots(id);
  const { gutter } = useLayout();
  const { data: bucket } = remote;
  const isMine = useIsMe(bucket?.ownerId);
  const [removing, setRemoving] = useState<ShotSummary>();
  const remove = useWrite(() => {
    if (removing) void setSaved(id, removing.id, false);
    setRemoving(undefined);
  });

  if (!bucket) {
    return (
      <Unloaded
        remote={remote}
        title={t("bucket.bucket")}
        missing={{ title: t("bucket.unavailable"), message: t("shot.unavailableWhy") }}
      />
    );
  }
  return (
    <Screen title={bucket.name}>
      <TopBar
        gutter={gutter}
        title={
          <Text variant="label" color="faint">
            {t("bucket.bucket")}
          </Text>
        }
      >
        <IconButton
          icon="share"
          label={t("common.share")}
          onPress={() => shareLink(bucket.name, bucketPath(id))}
        />
        {isMine && <BucketTools bucket={bucket} />}
      </TopBar>
      <CardGrid
        list={shots}
        renderCard={(shot) => <ShotCard shot={shot} onRemove={isMine ? setRemoving : undefined} />}
        header={
          <Column gap="xs" style={{ paddingHorizontal: gutter, paddingBottom: SPACE.xs }}>
            <Text variant="display" headingLevel={1}>
              {bucket.name}
            </Text>
            {bucket.description !== "" && <Text color="soft">{bucket.description}</Text>}
            <Touchable href={profilePath(bucket.owner.username)} style={styles.owner}>
              <Avatar person={bucket.owner} size="xs" />
              <Text variant="caption" numberOfLines={1}>
                {bucket.owner.displayName}
              </Text>
              <Text variant="mono" color="faint" style={styles.count}>
                {counted("shots", bucket.shotsCount)}
              </Text>
            </Touchable>
          </Column>
        }
        empty={
          <Notice
            icon="folder"
            title={t("bucket.empty")}
            message={isMine ? t("bucket.howToSave") : undefined}
          />
        }
      />
      {removing && (
        <ConfirmSheet
          title={t("bucket.removeTitle")}
          message={removing.title}
          confirmLabel={t("common.remove")}
          action={remove}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  owner: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.touch,
  },
  count: { flexShrink: 0 },
});
