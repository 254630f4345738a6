import type { EnquiryWorkType } from "@tackwall/contract/vocabulary";
import { deviceStore } from "@/lib/storage/device-store";

export type EnquiryValues = { workType: EnquiryWorkType; message: string; name: string };

/** Unsent messages by designer. A phone may drop the page while its owner fetches their code from the mail app. */
export const enquiryDrafts = deviceStore<Record<string, EnquiryValues | undefined>>(
  "tackwall.enquiries",
  {},
);
