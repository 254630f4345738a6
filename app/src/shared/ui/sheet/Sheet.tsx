import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/lib/i18n/translate";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Overlay } from "@/shared/ui/overlay/Overlay";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { BORDER, FIXED_COLORS, RADIUS, SIZE, SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A stray tap beside the sheet mustn't drop what was typed in it. */
  holdsText?: boolean;
}>;

/** A panel over the screen: from the bottom on a phone, centred on a desktop. */
export const Sheet = ({ title, onClose, footer, holdsText, children }: Props): ReactNode => {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centered, { paddingTop: top + SPACE.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={holdsText ? undefined : onClose}
        />
        <View
          style={[
            styles.panel,
            isWide && styles.floating,
            { paddingBottom: Math.max(bottom, SPACE.lg) },
          ]}
        >
          <Row isSpread style={styles.head}>
            <Text variant="title" headingLevel={2} numberOfLines={2}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: FIXED_COLORS.scrim,
  },
  centered: { justifyContent: "center" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: SIZE.column,
    backgroundColor: colors.page,
    borderColor: colors.rule,
    borderTopWidth: BORDER.rule,
  },
  floating: {
    maxWidth: SIZE.dialog,
    marginBottom: SPACE.xl,
    borderWidth: BORDER.rule,
    borderRadius: RADIUS.box,
  },
  head: { padding: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  scroller: { flexGrow: 0 },
  body: { gap: SPACE.lg, paddingHorizontal: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
}));
