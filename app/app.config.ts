import type { ExpoConfig } from "expo/config";

// Expo reads this file without a bundler, so it can't import the contract. A test holds the two together.
const APP_ID = "app.tackwall";
const DARK_PAGE = "#0f0f10";
const LIGHT_PAGE = "#f9f7f2";

const site = process.env.EXPO_PUBLIC_SITE_URL;
const linkHost = site?.startsWith("https://") ? new URL(site).hostname : undefined;
const buildNumber = Number(process.env.BUILD_NUMBER || 1);

const config: ExpoConfig = {
  name: "Tackwall",
  slug: "tackwall",
  scheme: "tackwall",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: DARK_PAGE,
    },
    // The system's picker and camera app need none of these, and Play asks to justify each.
    blockedPermissions: [
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            // Claiming the whole site would capture the sign-in relay, the API and media.
            data: [{ pathPrefix: "/shots/" }, { pathAdvancedPattern: "/[a-z0-9_]{3,20}" }].map(
              (path) => ({ scheme: "https", host: linkHost, ...path }),
            ),
          },
        ]
      : [],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-video",
    "expo-web-browser",
    [
      "expo-image-picker",
      {
        photosPermission: "Tackwall opens your library so that you can pick work to publish.",
        cameraPermission: "Tackwall uses the camera to capture your work or a profile photo.",
        microphonePermission: "Tackwall records sound with the videos that you film.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 96,
        backgroundColor: LIGHT_PAGE,
        dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_PAGE },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
};

export default config;
