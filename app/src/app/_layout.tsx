import { SplashScreen, Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { preloadDeferred } from "@/deferred/preload";
import { useAccount } from "@/lib/auth/session";
import { resumePublishing } from "@/lib/drafts/publisher";
import { launch } from "@/lib/launch";
import { AppRoot } from "@/shared/navigation/AppRoot";
import { CrashScreen } from "@/shared/navigation/CrashScreen";
import { ScreenStack } from "@/shared/navigation/ScreenStack";
import { ToastHost } from "@/shared/ui/toast/ToastHost";
import { AppTheme } from "@/theme/AppTheme";

export const unstable_settings = { anchor: "(tabs)" };

export const ErrorBoundary = CrashScreen;

void SplashScreen.preventAutoHideAsync();
const launched = launch();
preloadDeferred();

const RootLayout = (): ReactNode => {
  const [isReady, setIsReady] = useState(false);
  const accountId = useAccount()?.id;

  useEffect(() => void launched.then(() => setIsReady(true)), []);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  useEffect(
    () => (isReady && accountId ? resumePublishing(accountId) : undefined),
    [isReady, accountId],
  );

  return (
    isReady && (
      <AppRoot>
        <AppTheme>
          <ScreenStack>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="sign-in" options={{ animation: "slide_from_bottom" }} />
            <Stack.Screen name="upload" options={{ animation: "slide_from_bottom" }} />
          </ScreenStack>
          <ToastHost />
        </AppTheme>
      </AppRoot>
    )
  );
};

export default RootLayout;
