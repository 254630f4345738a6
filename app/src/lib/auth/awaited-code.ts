import { LIMITS } from "@tackwall/contract/limits";
import { deviceStore } from "@/lib/storage/device-store";

const CODE_LIFE_MS = LIMITS.codeMinutes * 60_000;

// A phone may drop the page while its owner is in the mail app. The code that they fetch must still work.
export const awaitedCode = deviceStore<{ email?: string; until: number }>("tackwall.code", {
  until: 0,
});

export const awaitedAddress = (): string | undefined => {
  const { email, until } = awaitedCode.getState();
  return until > Date.now() ? email : undefined;
};

export const awaitCode = (email: string): void =>
  void awaitedCode.setState({ email, until: Date.now() + CODE_LIFE_MS });

export const forgetCode = (): void => void awaitedCode.setState({ until: 0 }, true);
