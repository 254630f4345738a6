import { isRunningInExpoGo } from "expo";

// 30 seconds at this rate come to about 34 MB.
const BITS_PER_SECOND = 9_000_000;

/** Gives the file back as it was when it can't be compressed, to be refused for its size. */
export const shrinkVideo = async (uri: string): Promise<string> => {
  // Expo Go lacks the native module, and Metro makes a failed load fatal whatever catches it.
  if (isRunningInExpoGo()) return uri;
  try {
    const { Video }: typeof import("react-native-compressor") = require("react-native-compressor");
    return await Video.compress(uri, {
      compressionMethod: "manual",
      maxSize: 1920,
      bitrate: BITS_PER_SECOND,
    });
  } catch {
    return uri;
  }
};
