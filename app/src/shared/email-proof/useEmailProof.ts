import { FIELDS } from "@tackwall/contract/fields";
import { useEffect, useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { requestCode, signInWithCode } from "@/lib/api/auth";
import { awaitCode, awaitedAddress, forgetCode } from "@/lib/auth/awaited-code";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";
import { type Action, useWrite } from "@/shared/hooks/useAction";

export type EmailProof = {
  control: Control<{ email: string; code: string }>;
  /** The address that a code went to, once one has. */
  sentTo: string | undefined;
  action: Action<[email: string, code?: string]>;
  /** Asks for a code, or signs in with the one typed. */
  submit: () => void;
  resend: () => void;
  startOver: () => void;
};

type Options = { email?: string; linkTicket?: string; onProven?: () => unknown };

/** Signing in by e-mail code, on the Sign-in screen or inside another form. */
export const useEmailProof = ({ email = "", linkTicket, onProven }: Options): EmailProof => {
  const { control, handleSubmit, resetField } = useForm({ defaultValues: { email, code: "" } });
  const [sentTo, setSentTo] = useState(awaitedAddress);
  useEffect(() => {
    if (!sentTo) return;
    awaitCode(sentTo);
    return forgetCode;
  }, [sentTo]);

  const action = useWrite(async (address: string, code?: string) => {
    if (code) {
      await signInWithCode({ email: address, code, linkTicket });
      return onProven?.();
    }
    await requestCode(address);
    if (sentTo) showToast(t("auth.codeResent"));
    resetField("code");
    setSentTo(address);
  });

  return {
    control,
    sentTo,
    action,
    submit: () =>
      void handleSubmit((typed) =>
        sentTo ? action.run(sentTo, typed.code) : action.run(FIELDS.email.tidy(typed.email)),
      )(),
    resend: () => sentTo && action.run(sentTo),
    startOver: () => setSentTo(undefined),
  };
};
