import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { type BucketDetails, createBucketWith, useBucketChoices } from "@/lib/api/buckets";
import { t } from "@/lib/i18n/translate";
import { BucketFields } from "@/shared/bucket/BucketFields";
import { useWrite } from "@/shared/hooks/useAction";
import { Button } from "@/shared/ui/button/Button";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { submitWith } from "@/shared/ui/field/submit-with";
import { RetryNotice } from "@/shared/ui/notice/RetryNotice";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { Text } from "@/shared/ui/text/Text";
import { BucketChoice } from "./BucketChoice";

export const SaveSheet = ({
  shotId,
  onClose,
}: {
  shotId: string;
  onClose: () => void;
}): ReactNode => {
  const buckets = useBucketChoices(shotId);
  const [isCreating, setIsCreating] = useState(false);
  const { control, handleSubmit, reset } = useForm<BucketDetails>({
    defaultValues: { name: "", description: "" },
  });
  const create = useWrite(async (details: BucketDetails) => {
    await createBucketWith(shotId, details);
    setIsCreating(false);
    reset();
  });
  const submit = submitWith(handleSubmit, create.run);

  if (isCreating) {
    return (
      <Sheet
        title={t("bucket.new")}
        onClose={() => setIsCreating(false)}
        footer={<SubmitButton action={create} label={t("bucket.create")} onPress={submit} />}
      >
        <BucketFields control={control} onSubmit={submit} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t("bucket.saveTo")}
      onClose={onClose}
      footer={<Button icon="plus" label={t("bucket.new")} onPress={() => setIsCreating(true)} />}
    >
      {!buckets.data &&
        (buckets.hasFailed ? <RetryNotice onRetry={buckets.refresh} /> : <RowsSkeleton />)}
      {buckets.data?.items.length === 0 && <Text color="soft">{t("bucket.explain")}</Text>}
      <View>
        {buckets.data?.items.map((bucket) => (
          <BucketChoice key={bucket.id} bucket={bucket} shotId={shotId} />
        ))}
      </View>
    </Sheet>
  );
};
