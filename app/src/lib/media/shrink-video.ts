// 30 seconds at this rate come to about 34 MB.
const BITS_PER_SECOND = 9_000_000;

/** Gives the file back as it was when it can't be compressed, to be refused for its size. */
export const shrinkVideo = async (uri: string): Promise<string> => {
  try {
    // Loaded only now: Expo Go lacks this native module.
    const { Video } = await import("react-native-compressor");
    return await Video.compress(uri, {
      compressionMethod: "manual",
      maxSize: 1920,
      bitrate: BITS_PER_SECOND,
    });
  } catch {
    return uri;
  }
};
