import type { ReactNode } from "react";
import { View } from "react-native";
import { setSaved, useSave } from "@/lib/api/buckets";
import type { Bucket } from "@/lib/api/generated/types.gen";
import { writeAsMember } from "@/lib/auth/gate";
import { counted } from "@/lib/i18n/translate";
import { Thumbnail } from "@/shared/shot/thumbnail/Thumbnail";
import { Icon } from "@/shared/ui/icon/Icon";
import { Column } from "@/shared/ui/layout/Column";
import { Bone } from "@/shared/ui/skeleton/Bone";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { BORDER, RADIUS, SIZE, SPACE, THUMBNAIL_RATIO } from "@/theme/tokens";

export const BucketChoice = ({ bucket, shotId }: { bucket: Bucket; shotId: string }): ReactNode => {
  const styles = useStyles();
  const { isSaved, count } = useSave(bucket, shotId);
  const [cover] = bucket.covers;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSaved}
      onPress={() => writeAsMember(() => setSaved(bucket.id, shotId, !isSaved))}
      style={styles.row}
    >
      <View style={styles.cover}>
        {cover ? <Thumbnail media={cover} /> : <Bone aspectRatio={THUMBNAIL_RATIO} />}
      </View>
      <Column isGrowing>
        <Text variant="strong" numberOfLines={1}>
          {bucket.name}
        </Text>
        <Text variant="mono" color="faint">
          {counted("shots", count)}
        </Text>
      </Column>
      <View style={[styles.box, isSaved && styles.ticked]}>
        {isSaved && <Icon name="check" color="onAccent" />}
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.sm },
  cover: { width: SIZE.miniature },
  box: {
    width: SPACE.xl,
    height: SPACE.xl,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: BORDER.control,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.box,
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
