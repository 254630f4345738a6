import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";
import { Icon } from "@/shared/ui/icon/Icon";
import type { IconName } from "@/shared/ui/icon/icons";
import { Column } from "@/shared/ui/layout/Column";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, SIZE, SPACE } from "@/theme/tokens";

type Props = { icon: IconName; title: string; message?: string; action?: ButtonProps };

/** Stands where content would be, and says what to do next. */
export const Notice = ({ icon, title, message, action }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.notice}>
      <View style={styles.sheet}>
        <View style={styles.tack} />
        <Icon name={icon} size="lg" color="soft" />
      </View>
      <Column gap="xs">
        <Text variant="strong" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="soft" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
};

const SHEET = 72;
const TACK = 18;

const useStyles = themedStyles((colors) => ({
  notice: {
    alignSelf: "center",
    alignItems: "center",
    width: "100%",
    maxWidth: SIZE.dialog,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.huge,
  },
  sheet: {
    width: SHEET,
    height: SHEET,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.sunken,
    borderRadius: RADIUS.box,
    transform: [{ rotate: "-5deg" }],
  },
  tack: {
    position: "absolute",
    top: -TACK / 2,
    width: TACK,
    height: TACK,
    backgroundColor: colors.accent,
    borderWidth: RADIUS.box,
    borderColor: colors.page,
    borderRadius: RADIUS.round,
  },
}));
