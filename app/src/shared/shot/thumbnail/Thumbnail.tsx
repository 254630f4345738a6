import { groundOf } from "@tackwall/contract/palette";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardMedia } from "@/lib/api/generated/types.gen";
import { Picture } from "@/shared/ui/picture/Picture";
import { themedStyles } from "@/theme/scheme";
import { BORDER, RADIUS, THUMBNAIL_RATIO } from "@/theme/tokens";

type Props = PropsWithChildren<{ media: CardMedia; label?: string; isFilling?: boolean }>;

export const Thumbnail = ({ media, label = "", isFilling, children }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: groundOf(media) },
        isFilling ? styles.filling : styles.proportioned,
      ]}
    >
      <Picture uri={media.thumbUrl} label={label} />
      <View style={[StyleSheet.absoluteFill, styles.edge]} />
      {children}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  proportioned: { aspectRatio: THUMBNAIL_RATIO },
  filling: { flex: 1 },
  frame: { overflow: "hidden", borderRadius: RADIUS.box },
  // Keeps work in the page's own colour from melting into it.
  edge: {
    opacity: 0.1,
    borderWidth: BORDER.rule,
    borderColor: colors.text,
    borderRadius: RADIUS.box,
  },
}));
