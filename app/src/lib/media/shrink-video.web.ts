/** A browser doesn't compress video. */
export const shrinkVideo = async (uri: string): Promise<string> => uri;
