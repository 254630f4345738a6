import type { StorageSettings } from "#server/settings";
import { createFolderStorage } from "./folder-storage";
import { createS3Storage } from "./s3-storage";
import type { Storage } from "./storage";

export const openStorage = (settings: StorageSettings): Promise<Storage> =>
  settings.kind === "s3" ? createS3Storage(settings) : createFolderStorage(settings.dir);
