import { shotPath } from "@tackwall/contract/links";
import { router, useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useDrafts } from "@/lib/drafts/drafts";
import { useProgress } from "@/lib/drafts/publisher";
import { afterGoingBack } from "@/lib/navigation/browser-exit";
import { goBack, goTo } from "@/lib/navigation/go";
import { DetailsStep } from "@/pages/upload/components/details-step/DetailsStep";
import { PickStep } from "@/pages/upload/components/pick-step/PickStep";
import { PreviewStep } from "@/pages/upload/components/preview-step/PreviewStep";
import { PublishStep } from "@/pages/upload/components/publish-step/PublishStep";
import { StepFrame } from "@/pages/upload/components/step-frame/StepFrame";

type Step = "pick" | "preview" | "details";

export const UploadScreen = ({ draftId }: { draftId: string | undefined }): ReactNode => {
  const draft = useDrafts().find(({ id }) => id === draftId);
  const progress = useProgress(draftId);
  const isFocused = useIsFocused();
  const [step, setStep] = useState<Step>("details");
  const published = progress?.stage === "published" ? progress.shot : undefined;

  useEffect(() => {
    if (!published || !isFocused) return;
    goBack();
    // Only once this screen has gone does the router know which tab the shot belongs in.
    return () => afterGoingBack(() => goTo(shotPath(published)));
  }, [published, isFocused]);

  const open = (id: string, at: Step): void => {
    router.setParams({ draft: id });
    setStep(at);
  };

  if (published) return <StepFrame step={4} />;
  if (!draft || step === "pick") {
    return (
      <PickStep
        draft={draft}
        onPicked={(id) => open(id, "preview")}
        onResume={(id) => open(id, "details")}
      />
    );
  }
  if (draft.isSubmitted)
    return <PublishStep draft={draft} progress={progress} onChangeFile={() => setStep("pick")} />;
  if (step === "preview")
    return (
      <PreviewStep draft={draft} onBack={() => setStep("pick")} onNext={() => setStep("details")} />
    );
  return <DetailsStep key={draft.id} draft={draft} onBack={() => setStep("preview")} />;
};
