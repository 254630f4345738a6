import { FIELDS } from "@tackwall/contract/fields";
import { LIMITS } from "@tackwall/contract/limits";
import { countCharacters } from "@tackwall/contract/text";
import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/lib/i18n/translate";
import { useIsFirstInStack } from "@/lib/navigation/useIsFirstInStack";
import { RecentQueries } from "@/pages/search/components/recent-queries/RecentQueries";
import { SearchResults } from "@/pages/search/components/search-results/SearchResults";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Problem } from "@/shared/ui/field/Problem";
import { TextBox } from "@/shared/ui/field/TextBox";
import { Column } from "@/shared/ui/layout/Column";
import { Screen } from "@/shared/ui/screen/Screen";
import { TopBar } from "@/shared/ui/screen/TopBar";
import { SIZE, SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

const DEBOUNCE_MS = 300;

/** `query` is what the address holds. It follows the field once typing has paused. */
export const SearchScreen = ({ query }: { query: string }): ReactNode => {
  const { gutter, isWide } = useLayout();
  const [typed, setTyped] = useState<string>();
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const navigation = useNavigation<{ setParams: (params: { q?: string }) => void }>();
  const wanted = FIELDS.query.tidy(query);
  const problem = FIELDS.query.problem(wanted);
  const isSearching = !problem && countCharacters(wanted) >= LIMITS.searchMinLength;
  if (typed === query) setTyped(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  const search = (text: string, delayMs = 0): void => {
    setTyped(text);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => navigation.setParams({ q: text || undefined }), delayMs);
  };
  const text = typed ?? query;

  return (
    <Screen title={isSearching ? wanted : t("common.search")}>
      <TopBar
        title={t("common.search")}
        exit={useIsFirstInStack() ? "none" : "back"}
        gutter={gutter}
      />
      <Column
        gap="xs"
        style={[styles.field, { marginHorizontal: gutter }, isWide && styles.wideField]}
      >
        <TextBox
          role="searchbox"
          label={t("common.search")}
          placeholder={t("search.placeholder")}
          value={text}
          onChangeText={(next) => search(next, DEBOUNCE_MS)}
          onSubmitEditing={() => search(text)}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.box}
        />
        {text !== "" && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              color="soft"
              label={t("search.clear")}
              onPress={() => search("")}
            />
          </View>
        )}
        <Problem message={problem} />
      </Column>
      {isSearching ? (
        <SearchResults key={wanted} query={wanted} />
      ) : (
        <RecentQueries onChoose={search} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { marginBottom: SPACE.md },
  wideField: { maxWidth: SIZE.column },
  box: { paddingRight: SIZE.touch },
  clear: { position: "absolute", right: 0 },
});
