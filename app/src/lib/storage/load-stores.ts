import { awaitedCode } from "@/lib/auth/awaited-code";
import { useSession } from "@/lib/auth/session";
import { useDraftStore } from "@/lib/drafts/drafts";
import { enquiryDrafts } from "@/lib/drafts/enquiry-draft";
import type { Stored, StoreName } from "./device-store";
import { useSettings } from "./settings";

// The type demands every store: one that wasn't loaded would overwrite what the device holds.
const STORES: Record<StoreName, Stored> = {
  "tackwall.code": awaitedCode,
  "tackwall.drafts": useDraftStore,
  "tackwall.enquiries": enquiryDrafts,
  "tackwall.session": useSession,
  "tackwall.settings": useSettings,
};

export const loadDeviceStores = (): Promise<unknown> =>
  Promise.all(Object.values(STORES).map((store) => store.persist.rehydrate()));
