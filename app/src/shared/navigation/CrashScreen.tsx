import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { reportCrash } from "@/lib/device/crash-reports";
import { t } from "@/lib/i18n/translate";
import { Notice } from "@/shared/ui/notice/Notice";
import { themedStyles } from "@/theme/scheme";

/** Stands in for the whole app after an error in drawing it, so it can rely on no provider. */
export const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactNode => {
  useEffect(() => reportCrash(error), [error]);
  return (
    <View role="main" style={useStyles().screen}>
      <Notice
        icon="alert"
        title={t("common.crashed")}
        message={t("common.draftsSafe")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
}));
