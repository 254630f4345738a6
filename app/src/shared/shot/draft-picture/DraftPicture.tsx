import { thumbnailAnchor } from "@tackwall/contract/media-rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Draft, useDraftUri } from "@/lib/drafts/drafts";
import { LoopingVideo } from "@/shared/ui/looping-video/LoopingVideo";
import { Picture } from "@/shared/ui/picture/Picture";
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
          <Picture
            uri={uri}
            fit={fit}
            anchor={isWhole ? "center" : thumbnailAnchor({ width: across, height })}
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
