import { formatCount, formatDuration } from "@tackwall/contract/format";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { useLike } from "@/lib/api/shots";
import { t } from "@/lib/i18n/translate";
import { chooseLike } from "@/shared/shot/choose-like";
import { Mark } from "@/shared/shot/mark/Mark";
import { type Portfolio, shotHref } from "@/shared/shot/shot-href";
import { Thumbnail } from "@/shared/shot/thumbnail/Thumbnail";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { selectedProps } from "@/shared/ui/touchable/selected-props";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SIZE, SPACE } from "@/theme/tokens";
import { CardTaps } from "./CardTaps";
import { HeartBurst } from "./HeartBurst";

type Props = {
  shot: ShotSummary;
  /** Set on a profile: the card then shows no author, and opens in the profile's order and filter. */
  portfolio?: Portfolio;
  onRemove?: (shot: ShotSummary) => void;
};

export const ShotCard = memo(({ shot, portfolio, onRemove }: Props): ReactNode => {
  const { id, title, media, owner } = shot;
  const { isLiked, count } = useLike(shot);
  // Names its shot, because the list reuses a card for another as it scrolls.
  const [burstOn, setBurstOn] = useState<string>();
  const { fontScale } = useWindowDimensions();
  const likes = formatCount(count);
  const likeColor = isLiked ? "accentText" : "faint";

  const likeByDoubleTap = (): void => {
    if (!isLiked) chooseLike(id, true, () => setBurstOn(id));
  };

  return (
    <View role="article">
      <CardTaps
        href={shotHref(shot, portfolio)}
        label={[title, t("shot.by", { name: owner.displayName }), shot.altText]
          .filter(Boolean)
          .join(", ")}
        onDoubleTap={likeByDoubleTap}
        onLongPress={onRemove && (() => onRemove(shot))}
      >
        <Thumbnail media={media} label={shot.altText}>
          {media.kind === "gif" && <Mark label={t("shot.gif")} />}
          {media.kind === "video" && (
            <Mark icon="play" label={formatDuration(media.durationSec ?? 0)} />
          )}
          {burstOn === id && <HeartBurst onDone={() => setBurstOn(undefined)} />}
        </Thumbnail>
        <Row
          style={[
            styles.caption,
            onRemove && styles.afterRemove,
            { paddingRight: SPACE.xl + likes.length * SPACE.sm * fontScale },
          ]}
        >
          {portfolio ? (
            shot.isFeatured && <Icon name="pin" size="xs" color="accentText" />
          ) : (
            <Avatar person={owner} size="xs" />
          )}
          <Text variant="caption" numberOfLines={1}>
            {title}
          </Text>
        </Row>
      </CardTaps>
      <Touchable
        {...selectedProps(isLiked)}
        aria-label={t("shot.likeNamed", { count, title })}
        onPress={() => chooseLike(id, !isLiked)}
        style={[styles.caption, styles.corner, styles.like]}
      >
        <Icon name="heart" size="xs" color={likeColor} isFilled={isLiked} />
        <Text variant="mono" color={likeColor}>
          {likes}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t("common.removeItem", { item: title })}
          onPress={() => onRemove(shot)}
          style={[styles.caption, styles.corner]}
        >
          <Icon name="close" color="faint" />
        </Touchable>
      )}
    </View>
  );
});

export const renderShotCard = (shot: ShotSummary): ReactNode => <ShotCard shot={shot} />;

const styles = StyleSheet.create({
  caption: {
    minHeight: SIZE.caption,
    paddingBottom: SPACE.sm + SPACE.xxs,
    columnGap: SPACE.xs + SPACE.xxs,
  },
  corner: {
    position: "absolute",
    bottom: 0,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    paddingTop: SIZE.touch - SIZE.caption,
    flexDirection: "row",
    alignItems: "center",

    columnGap: SPACE.xs,
  },
  like: { right: 0, justifyContent: "flex-end" },
  afterRemove: { paddingLeft: SPACE.xl },
});
