import { useEffect, useRef, useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { sendEnquiry } from "@/lib/api/enquiries";
import type { User } from "@/lib/api/generated/types.gen";
import { currentAccount } from "@/lib/auth/session";
import { type EnquiryValues, enquiryDrafts } from "@/lib/drafts/enquiry-draft";
import { uniqueKey } from "@/lib/unique-key";
import { type EmailProof, useEmailProof } from "@/shared/email-proof/useEmailProof";
import { type Action, useWrite } from "@/shared/hooks/useAction";
import { submitWith } from "@/shared/ui/field/submit-with";

type EnquiryFlow = {
  step: "write" | "prove" | "sent";
  control: Control<EnquiryValues>;
  proof: EmailProof;
  send: Action<[]>;
  write: () => void;
  submit: () => void;
};

/** A visitor writes first and proves their address afterwards. Someone signed in skips that. */
export const useEnquiry = (designer: User): EnquiryFlow => {
  const [step, setStep] = useState<EnquiryFlow["step"]>("write");
  const { id } = designer;
  const blank: EnquiryValues = {
    workType: designer.availability.workTypes[0] ?? "freelance",
    message: "",
    name: "",
  };
  const { control, handleSubmit, getValues, reset, subscribe } = useForm({
    defaultValues: enquiryDrafts.getState()[id] ?? blank,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          enquiryDrafts.setState({ [id]: values.message ? { ...values } : undefined }),
      }),
    [subscribe, id],
  );
  // Sending the same words again after a lost reply reuses their key, so they arrive once.
  const attempt = useRef({ message: "", key: "" });

  const send = useWrite(async () => {
    const { name, workType, message } = getValues();
    if (attempt.current.message !== message) attempt.current = { message, key: uniqueKey() };
    await sendEnquiry(id, {
      workType,
      message,
      key: attempt.current.key,
      name: name || undefined,
    });
    setStep("sent");
    reset(blank);
  });
  const proof = useEmailProof({
    onProven: () => {
      setStep("write");
      return send.run();
    },
  });
  const advance = (): unknown => {
    if (currentAccount()) return send.run();
    return step === "prove" ? proof.submit() : setStep("prove");
  };

  return {
    step,
    control,
    proof,
    send,
    write: () => setStep("write"),
    submit: submitWith(handleSubmit, advance),
  };
};
