import { Platform, Share } from "react-native";
import { SITE_URL } from "@/lib/site";

export const shareLink = async (title: string, path: string): Promise<void> => {
  const url = `${SITE_URL}${path}`;
  // Android ignores `url`.
  await Share.share(Platform.OS === "ios" ? { url } : { title, message: url }, { subject: title });
};
