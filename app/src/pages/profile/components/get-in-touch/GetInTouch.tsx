import { type ReactNode, useState } from "react";
import { Deferred } from "@/deferred/deferred";
import type { User } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";

type Props = { designer: User; isMain: boolean };

export const GetInTouch = ({ designer, isMain }: Props): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isGrowing
        look={isMain ? "primary" : "outline"}
        icon="mail"
        label={t("enquiry.title")}
        onPress={() => setIsOpen(true)}
      />
      <Deferred.EnquirySheet designer={designer} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
};
