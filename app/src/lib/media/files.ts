import { SNIFF_BYTES } from "@tackwall/contract/media-rules";
import { Directory, File, FileMode, Paths } from "expo-file-system";

export type Files = {
  inspect: (uri: string) => Promise<{ sizeBytes: number; head: Uint8Array }>;
  /** Keeps a lasting copy under a name: the system may purge what a picker hands over. */
  keep: (name: string, uri: string) => Promise<void>;
  locate: (name: string) => Promise<string | undefined>;
  forget: (name: string) => Promise<void>;
};

// iOS moves the documents folder when the app is updated, so only names are stored.
const folder = (): Directory => new Directory(Paths.document, "drafts");

export const files: Files = {
  inspect: async (uri) => {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { sizeBytes: file.size, head: handle.readBytes(Math.min(SNIFF_BYTES, file.size)) };
    } finally {
      handle.close();
    }
  },
  keep: async (name, uri) => {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name));
  },
  locate: async (name) => {
    const file = new File(folder(), name);
    return file.exists ? file.uri : undefined;
  },
  forget: async (name) => {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
