import { monogramOf } from "@tackwall/contract/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Picture } from "@/shared/ui/picture/Picture";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { AVATAR_SIZE, RADIUS } from "@/theme/tokens";

type Props = {
  person: { displayName: string; avatarUrl: string | null };
  size: keyof typeof AVATAR_SIZE;
};

export const Avatar = ({ person: { displayName, avatarUrl }, size }: Props): ReactNode => {
  const side = AVATAR_SIZE[size];
  return (
    <View aria-hidden style={[useStyles().circle, { width: side, height: side }]}>
      {avatarUrl ? (
        <Picture uri={avatarUrl} />
      ) : (
        <Text
          variant="title"
          color="soft"
          allowFontScaling={false}
          style={{ fontSize: side * 0.38, lineHeight: side }}
        >
          {monogramOf(displayName)}
        </Text>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.round,
    backgroundColor: colors.sunken,
  },
}));
