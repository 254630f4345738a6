import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Directory, File, Paths } from "expo-file-system";

type Size = { width: number; height: number };

const MEDIA_CASES = join(__dirname, "../../../test/fixtures/media-cases");
const SAMPLES = { jpeg: "plain.jpg", png: "plain.png" } as const;

const sizes = new Map<string, Size>();

export const mediaCase = (name: string): Buffer => readFileSync(join(MEDIA_CASES, name));

/** Puts a media case into the cache folder as the picker does, padded to `bytes` if that is given. */
export const cachedFile = (
  name: string,
  { bytes, width = 1600, height = 1200 }: Partial<Size> & { bytes?: number } = {},
): Size & { uri: string } => {
  const file = new File(Paths.cache, randomUUID());
  file.write(Buffer.concat([mediaCase(name)], bytes));
  sizes.set(file.uri, { width, height });
  return { uri: file.uri, width, height };
};

export const emptyFolder = (folder: Directory): void => {
  for (const entry of folder.list()) entry.delete();
};

export const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));

/** The manipulator's native side. What it saves weighs in proportion to its pixels. */
export const manipulate = (uri: string): object => {
  const original = sizes.get(uri) ?? { width: 0, height: 0 };
  let scale = 1;
  const context = {
    resize: ({ width }: Size) => {
      scale = width / original.width;
      return context;
    },
    renderAsync: async () => ({
      saveAsync: async ({ format = "jpeg" }: { format?: keyof typeof SAMPLES }) =>
        cachedFile(SAMPLES[format], {
          bytes: Math.round(new File(uri).size * scale ** 2),
          width: Math.round(original.width * scale),
          height: Math.round(original.height * scale),
        }),
      release: () => {},
    }),
    release: () => {},
  };
  return context;
};
