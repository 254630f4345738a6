import { createContext, type PropsWithChildren, type ReactNode, use } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useNetwork } from "@/lib/device/network";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { t } from "@/lib/i18n/translate";
import { usePageTitle } from "@/lib/navigation/usePageTitle";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { SIZE } from "@/theme/tokens";

/** The frame of every screen: its page title, insets, room for the keyboard, and the offline banner. */
export const Screen = ({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode => {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isUnderTopNav = use(UnderTopNavContext);
  const isOffline = useNetwork((network) => network.isOffline);
  usePageTitle(title);
  useAnnouncement(isOffline ? t("common.offline") : undefined);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={isUnderTopNav ? top + SIZE.wideBar : 0}
      style={[
        styles.screen,
        { paddingTop: isUnderTopNav ? 0 : top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isOffline && (
        <Row role="alert" aria-live="polite" style={styles.banner}>
          <Icon name="wifiOff" size="xs" />
          <Text variant="mono">{t("common.offline")}</Text>
        </Row>
      )}
      {children}
    </KeyboardAvoidingView>
  );
};

export const UnderTopNavContext = createContext(false);

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  banner: { justifyContent: "center", minHeight: SIZE.chip, backgroundColor: colors.sunken },
}));
