import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { t } from "@/lib/i18n/translate";
import { useSettings } from "@/lib/storage/settings";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/layout/Row";
import { MenuRow } from "@/shared/ui/menu-row/MenuRow";
import { Notice } from "@/shared/ui/notice/Notice";
import { Text } from "@/shared/ui/text/Text";
import { SIZE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

export const RecentQueries = ({ onChoose }: { onChoose: (query: string) => void }): ReactNode => {
  const { gutter } = useLayout();
  const queries = useSettings((settings) => settings.recentQueries);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {queries.length === 0 ? (
        <Notice icon="search" title={t("search.invite")} message={t("search.inviteDetail")} />
      ) : (
        <View style={styles.list}>
          <Row isSpread>
            <Text variant="label" color="faint" headingLevel={2}>
              {t("search.recent")}
            </Text>
            <Button
              look="quiet"
              label={t("search.clearRecent")}
              onPress={() => useSettings.setState({ recentQueries: [] })}
            />
          </Row>
          {queries.map((query) => (
            <MenuRow key={query} icon="history" label={query} onPress={() => onChoose(query)} />
          ))}
        </View>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ list: { maxWidth: SIZE.column } });
