import { t } from "@/lib/i18n/translate";
import { SITE_URL } from "@/lib/site";
import { showToast } from "@/lib/toast";

export const shareLink = async (title: string, path: string): Promise<void> => {
  const url = `${SITE_URL}${path}`;
  try {
    if (navigator.share) return await navigator.share({ title, url });
    await navigator.clipboard.writeText(url);
    showToast(t("common.linkCopied"));
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === "AbortError";
    if (!isDismissed) showToast(t("common.copyThisLink", { url }));
  }
};
