import { bucketPath } from "@tackwall/contract/links";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Bucket } from "@/lib/api/generated/types.gen";
import { counted } from "@/lib/i18n/translate";
import { Thumbnail } from "@/shared/shot/thumbnail/Thumbnail";
import { Icon } from "@/shared/ui/icon/Icon";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, SIZE, SPACE, THUMBNAIL_RATIO } from "@/theme/tokens";

export const BucketCard = ({
  bucket: { id, name, covers, shotsCount },
}: {
  bucket: Bucket;
}): ReactNode => {
  const styles = useStyles();
  const [latest, ...earlier] = covers.map((media) => (
    <Thumbnail key={media.thumbUrl} media={media} isFilling />
  ));
  return (
    <Touchable href={bucketPath(id)}>
      <View style={styles.cover}>
        <View style={styles.latest}>
          {latest ?? (
            <View style={styles.blank}>
              <Icon name="folder" size="lg" color="faint" />
            </View>
          )}
        </View>
        {earlier.length > 0 && (
          <Column isGrowing gap="xxs">
            {earlier}
          </Column>
        )}
      </View>
      <Row isSpread style={styles.caption}>
        <Text variant="caption" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="mono" color="faint" style={styles.count}>
          {counted("shots", shotsCount)}
        </Text>
      </Row>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  cover: { flexDirection: "row", gap: SPACE.xxs, aspectRatio: THUMBNAIL_RATIO },
  latest: { flex: 2 },
  blank: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.sunken,
    borderRadius: RADIUS.box,
  },
  caption: { minHeight: SIZE.caption, paddingBottom: SPACE.sm + SPACE.xxs },
  count: { flexShrink: 0 },
}));
