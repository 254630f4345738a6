import { thumbnailAnchor } from "@tackwall/contract/media-rules";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Draft, useDraftUri } from "@/lib/drafts/drafts";
import { LoopingVideo } from "@/shared/ui/looping-video/LoopingVideo";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, THUMBNAIL_RATIO } from "@/theme/tokens";

type Props = { draft: Draft; width?: number; isWhole?: boolean };

/** A draft's file, cut as its thumbnail will be unless it is wanted whole. */
export const DraftPicture = ({ draft, width, isWhole }: Props): ReactNode => {
  const uri = useDraftUri(draft);
  const { kind, width: across = 0, height = 0 } = draft.file;
  const fit = isWhole ? "contain" : "cover";
  return (
    <View style={[useStyles().frame, { width }]}>
      {uri !== undefined &&
        (kind === "video" ? (
          <LoopingVideo uri={uri} fit={fit} isPlaying={isWhole === true} isMuted />
        ) : (
          <Image
            source={uri}
            contentFit={fit}
            contentPosition={isWhole ? "center" : thumbnailAnchor({ width: across, height })}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: THUMBNAIL_RATIO,
    overflow: "hidden",
    backgroundColor: colors.sunken,
    borderRadius: RADIUS.box,
  },
}));
