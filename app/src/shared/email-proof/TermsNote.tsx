import { type LegalPage, legalPath } from "@tackwall/contract/links";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/lib/i18n/translate";
import { SITE_URL } from "@/lib/site";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SIZE } from "@/theme/tokens";

export const TermsNote = ({ pages }: { pages: readonly LegalPage[] }): ReactNode => (
  <Column>
    <Text variant="small" color="faint">
      {t("auth.termsNote")}
    </Text>
    <Row gap="lg" isWrapping>
      {pages.map((page) => (
        <Touchable key={page} url={`${SITE_URL}${legalPath(page)}`} style={styles.link}>
          <Text variant="small" color="soft" style={styles.label}>
            {t(`settings.legal_${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  </Column>
);

const styles = StyleSheet.create({
  link: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
