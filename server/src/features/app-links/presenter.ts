import { API_PATH, APP_ID } from "@tackwall/contract/links";
import type { Settings } from "#server/settings";

/** What must stay in the browser: sign-in, the pages that the app links to, and every file. */
const NOT_FOR_THE_APP = [`${API_PATH}/*`, "/auth/*", "/legal/*", "/media/*", "/previews/*", "/*.*"];

/** Without a team, the file names no app. Apple takes the first component that matches. */
export const presentAppleLinks = ({ appleTeamId }: Settings["appLinks"]): object => {
  const components = [
    ...NOT_FOR_THE_APP.map((path) => ({ "/": path, exclude: true })),
    { "/": "/*" },
  ];
  return {
    applinks: {
      details: appleTeamId ? [{ appIDs: [`${appleTeamId}.${APP_ID}`], components }] : [],
    },
  };
};

/** Android's paths are in the app's own configuration. */
export const presentAndroidLinks = ({ androidFingerprints }: Settings["appLinks"]): object[] => {
  const target = {
    namespace: "android_app",
    package_name: APP_ID,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return androidFingerprints.length > 0
    ? [{ relation: ["delegate_permission/common.handle_all_urls"], target }]
    : [];
};
