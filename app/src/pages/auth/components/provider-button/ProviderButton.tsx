import type { Provider } from "@tackwall/contract/vocabulary";
import type { ReactNode } from "react";
import { type ProviderGrant, useProviderPrompt } from "@/lib/auth/useProviderPrompt";
import { confirmOnline } from "@/lib/device/network";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";

type Props = {
  provider: Provider;
  isDisabled: boolean;
  onPrompt: (prompting: Promise<ProviderGrant | undefined>) => void;
};

export const ProviderButton = ({ provider, isDisabled, onPrompt }: Props): ReactNode => {
  const prompt = useProviderPrompt(provider);
  // A browser allows the popup only when it is opened by the click itself.
  return (
    <Button
      label={t(`auth.with_${provider}`)}
      isDisabled={isDisabled || !prompt}
      onPress={() => prompt && confirmOnline() && onPrompt(prompt())}
    />
  );
};
