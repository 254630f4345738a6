import type { ReactNode } from "react";
import type { User } from "@/lib/api/generated/types.gen";
import { useAccount } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { EnquiryFields } from "@/pages/profile/form/EnquiryFields";
import { SenderNameField } from "@/pages/profile/form/SenderNameField";
import { useEnquiry } from "@/pages/profile/hooks/useEnquiry";
import { EmailProofFields } from "@/shared/email-proof/EmailProofFields";
import { TermsNote } from "@/shared/email-proof/TermsNote";
import { Button } from "@/shared/ui/button/Button";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { Notice } from "@/shared/ui/notice/Notice";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Text } from "@/shared/ui/text/Text";

type Props = { designer: User; isOpen: boolean; onClose: () => void };

/** Holds the form while it is closed too, which keeps what was written. */
export const EnquirySheet = ({ designer, isOpen, onClose }: Props): ReactNode => {
  const enquiry = useEnquiry(designer);
  const { step, send, proof } = enquiry;
  const isSignedIn = useAccount() !== null;
  const sendLabel = t("enquiry.send");
  const close = (): void => {
    enquiry.write();
    onClose();
  };

  const footers = {
    write: (
      <SubmitButton
        action={send}
        label={isSignedIn ? sendLabel : t("common.continue")}
        onPress={enquiry.submit}
      />
    ),
    prove: (
      <SubmitButton
        action={proof.action}
        label={proof.sentTo ? sendLabel : t("auth.sendCode")}
        onPress={enquiry.submit}
      />
    ),
    sent: <Button label={t("common.done")} onPress={close} />,
  };

  return (
    isOpen && (
      <Sheet title={t("enquiry.title")} onClose={close} footer={footers[step]}>
        {step === "write" && <EnquiryFields designer={designer} control={enquiry.control} />}
        {step === "prove" && (
          <>
            <Text color="soft">{t("enquiry.whoFrom")}</Text>
            <SenderNameField control={enquiry.control} />
            <EmailProofFields proof={proof} onSubmit={enquiry.submit} />
            <TermsNote pages={["terms", "privacy"]} />
            <Button
              look="quiet"
              icon="arrowLeft"
              label={t("enquiry.editMessage")}
              onPress={enquiry.write}
            />
          </>
        )}
        {step === "sent" && (
          <Notice
            icon="check"
            title={t("enquiry.sent")}
            message={t("enquiry.sentDetail", { name: designer.displayName })}
          />
        )}
      </Sheet>
    )
  );
};
