import { thumbnailAnchor } from "@tackwall/contract/media-rules";
import { groundOf } from "@tackwall/contract/palette";
import { SHOT_LAYOUT } from "@tackwall/contract/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Media, ShotSummary } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";
import { useColors } from "@/theme/scheme";
import { useLayout } from "@/theme/useLayout";
import { ShotPicture } from "./ShotPicture";
import { ShotVideo } from "./ShotVideo";

type Props = { summary: ShotSummary; media?: Media; width: number; isInView: boolean };

/** A picture fits the window, except a very tall one: that keeps the full width, folded until asked for. */
export const ShotMedia = ({ summary, media, width, isInView }: Props): ReactNode => {
  const card = summary.media;
  const maxHeight = useLayout().height * SHOT_LAYOUT.shareOfWindow;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const label = summary.altText || summary.title;
  const fullHeight = (width * card.height) / card.width;
  const isTall = card.kind !== "video" && thumbnailAnchor(card) === "top";
  const isFolded = isTall && !isUnfolded;
  const height = isTall ? fullHeight : Math.min(fullHeight, maxHeight);
  const size = { width: (height * card.width) / card.height, height };

  return (
    <View style={{ width }}>
      <View
        style={[styles.stage, { backgroundColor: useColors().sunken }, isFolded && { maxHeight }]}
      >
        <View style={[size, { backgroundColor: groundOf(card) }]}>
          {card.kind === "video" ? (
            <ShotVideo card={card} url={media?.url} label={label} isInView={isInView} />
          ) : (
            <ShotPicture card={card} media={media} label={label} />
          )}
        </View>
      </View>
      {isFolded && (
        <Button
          look="plain"
          icon="arrowDown"
          label={t("shot.unfold")}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ stage: { alignItems: "center", overflow: "hidden" } });
