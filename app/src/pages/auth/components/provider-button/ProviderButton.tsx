import type { Provider } from "@tackwall/contract/vocabulary";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type ProviderGrant, useProviderPrompt } from "@/lib/auth/useProviderPrompt";
import { confirmOnline } from "@/lib/device/network";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";
import { useColors } from "@/theme/scheme";
import { ICON_SIZE } from "@/theme/tokens";

type Props = {
  provider: Provider;
  isDisabled: boolean;
  onPrompt: (prompting: Promise<ProviderGrant | undefined>) => void;
};

// From Simple Icons (CC0).
const EMBLEMS: Record<Provider, number> = {
  google: require("@/assets/providers/google.png"),
  apple: require("@/assets/providers/apple.png"),
  github: require("@/assets/providers/github.png"),
};

export const ProviderButton = ({ provider, isDisabled, onPrompt }: Props): ReactNode => {
  const prompt = useProviderPrompt(provider);
  // A browser allows the popup only when it is opened by the click itself.
  return (
    <Button
      label={t(`auth.with_${provider}`)}
      isDisabled={isDisabled || !prompt}
      onPress={() => prompt && confirmOnline() && onPrompt(prompt())}
    >
      <Image
        source={EMBLEMS[provider]}
        tintColor={useColors().text}
        accessibilityLabel=""
        style={{ width: ICON_SIZE.sm, height: ICON_SIZE.sm }}
      />
    </Button>
  );
};
