import { LEGAL_PAGES, legalPath } from "@tackwall/contract/links";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAccount } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { SITE_URL } from "@/lib/site";
import { THEME_CHOICES, useSettings } from "@/lib/storage/settings";
import { AccountSettings } from "@/pages/settings/components/account-settings/AccountSettings";
import { NotificationSettings } from "@/pages/settings/components/notification-settings/NotificationSettings";
import { Column } from "@/shared/ui/layout/Column";
import { Section } from "@/shared/ui/layout/Section";
import { MenuRow } from "@/shared/ui/menu-row/MenuRow";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";
import { Segments } from "@/shared/ui/segments/Segments";
import { Text } from "@/shared/ui/text/Text";

export const SettingsScreen = (): ReactNode => {
  const theme = useSettings((settings) => settings.theme);
  const account = useAccount();
  return (
    <ColumnScreen title={t("settings.title")}>
      <Column gap="xl">
        <Section title={t("settings.theme")}>
          <Segments
            label={t("settings.theme")}
            options={THEME_CHOICES}
            labelOf={(choice) => t(`settings.theme_${choice}`)}
            value={theme}
            onChange={(choice) => useSettings.setState({ theme: choice })}
          />
        </Section>
        {account && <NotificationSettings />}
        {account && <AccountSettings account={account} />}
        <Section title={t("settings.about")}>
          <View>
            {LEGAL_PAGES.map((page) => (
              <MenuRow
                key={page}
                label={t(`settings.legal_${page}`)}
                url={`${SITE_URL}${legalPath(page)}`}
              />
            ))}
          </View>
        </Section>
        <Text variant="mono" color="faint">
          {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
        </Text>
      </Column>
    </ColumnScreen>
  );
};
