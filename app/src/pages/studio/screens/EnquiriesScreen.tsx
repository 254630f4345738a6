import { profilePath } from "@tackwall/contract/links";
import type { ReactNode } from "react";
import { useEnquiries } from "@/lib/api/enquiries";
import { useAccount } from "@/lib/auth/session";
import { shareLink } from "@/lib/device/share";
import { t } from "@/lib/i18n/translate";
import { EnquiryCard } from "@/pages/studio/components/enquiry-card/EnquiryCard";
import { ListScreen } from "@/shared/paged-list/ListScreen";
import { Notice } from "@/shared/ui/notice/Notice";

export const EnquiriesScreen = (): ReactNode => {
  const enquiries = useEnquiries();
  const username = useAccount()?.username ?? "";
  return (
    <ListScreen
      title={t("studio.enquiries")}
      list={enquiries}
      renderItem={({ item }) => <EnquiryCard key={item.id} enquiry={item} />}
      empty={
        <Notice
          icon="inbox"
          title={t("enquiry.none")}
          message={t("enquiry.noneDetail")}
          action={{
            icon: "share",
            label: t("profile.share"),
            onPress: () => shareLink(username, profilePath(username)),
          }}
        />
      }
    />
  );
};
