import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { type BucketDetails, deleteBucket, saveBucket } from "@/lib/api/buckets";
import type { Bucket } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { goBack } from "@/lib/navigation/go";
import { BucketFields } from "@/shared/bucket/BucketFields";
import { useWrite } from "@/shared/hooks/useAction";
import { IconButton } from "@/shared/ui/button/IconButton";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { submitWith } from "@/shared/ui/field/submit-with";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";
import { Sheet } from "@/shared/ui/sheet/Sheet";

export const BucketTools = ({ bucket }: { bucket: Bucket }): ReactNode => {
  const [sheet, setSheet] = useState<"rename" | "delete">();
  const close = (): void => setSheet(undefined);
  const { control, handleSubmit } = useForm<BucketDetails>({
    defaultValues: { name: bucket.name, description: bucket.description },
  });
  // The new name shows at once. If it is refused, the form comes back with what was typed.
  const rename = useWrite(async (details: BucketDetails) => {
    close();
    await saveBucket(bucket, details).catch((error: unknown) => {
      setSheet("rename");
      throw error;
    });
  });
  const remove = useWrite(() => {
    void deleteBucket(bucket.id);
    close();
    goBack();
  });
  const submit = submitWith(handleSubmit, rename.run);

  return (
    <>
      <IconButton icon="pencil" label={t("bucket.rename")} onPress={() => setSheet("rename")} />
      <IconButton icon="trash" label={t("bucket.delete")} onPress={() => setSheet("delete")} />
      {sheet === "rename" && (
        <Sheet
          title={t("bucket.rename")}
          onClose={close}
          footer={<SubmitButton action={rename} label={t("common.save")} onPress={submit} />}
        >
          <BucketFields control={control} onSubmit={submit} />
        </Sheet>
      )}
      {sheet === "delete" && (
        <ConfirmSheet
          title={t("bucket.deleteTitle")}
          message={t("bucket.deleteMessage")}
          confirmLabel={t("common.delete")}
          action={remove}
          onClose={close}
        />
      )}
    </>
  );
};
