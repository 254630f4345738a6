import { profilePath, shotPath } from "@tackwall/contract/links";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ActivityEvent } from "@/lib/api/generated/types.gen";
import { formatAgo } from "@/lib/dates";
import { t } from "@/lib/i18n/translate";
import { Thumbnail } from "@/shared/shot/thumbnail/Thumbnail";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { BORDER, SIZE, SPACE } from "@/theme/tokens";

/** `day` is given for the first event of each day. */
export const EventRow = ({
  event: { type, actor, shot, bucket, read, createdAt },
  day,
}: {
  event: ActivityEvent;
  day?: string;
}): ReactNode => {
  const styles = useStyles();
  return (
    <View>
      {day !== undefined && (
        <Text variant="label" color="faint" headingLevel={2} style={styles.day}>
          {day}
        </Text>
      )}
      <Touchable href={shot ? shotPath(shot) : profilePath(actor.username)} style={styles.row}>
        <Avatar person={actor} size="md" />
        <Column isGrowing>
          <Text color="soft" numberOfLines={3}>
            <Text variant="strong">{actor.displayName}</Text>{" "}
            {t(`activity.${type}`, { title: shot?.title ?? "", bucket: bucket?.name ?? "" })}
          </Text>
          <Row>
            {!read && (
              <Text variant="label" color="accentText">
                {t("activity.new")}
              </Text>
            )}
            <Text variant="tiny" color="faint">
              {formatAgo(createdAt)}
            </Text>
          </Row>
        </Column>
        {shot && (
          <View style={styles.picture}>
            <Thumbnail media={shot.media} />
          </View>
        )}
      </Touchable>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  day: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  picture: { width: SIZE.miniature },
}));
