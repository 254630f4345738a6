import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { pushGateway } from "@/lib/push/installed-gateway";
import type { PushPrefs } from "@/lib/push/push-gateway";
import { useSettings } from "@/lib/storage/settings";
import { useAction } from "@/shared/hooks/useAction";
import { Problem } from "@/shared/ui/field/Problem";
import { Section } from "@/shared/ui/layout/Section";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";

export const NotificationSettings = (): ReactNode => {
  const { pushEnabled, pushLike, pushFollow } = useSettings();
  const isOn = pushGateway !== undefined && pushEnabled;
  const change = useAction(async (changes: Partial<PushPrefs>) => {
    if (changes.pushEnabled) await pushGateway?.register();
    await pushGateway?.setPrefs({ pushEnabled, pushLike, pushFollow, ...changes });
    useSettings.setState(changes);
  });

  return (
    <Section title={t("settings.notifications")}>
      <SwitchRow
        label={t("settings.push")}
        hint={pushGateway ? undefined : t("settings.noPush")}
        isOn={isOn}
        isDisabled={!pushGateway}
        onChange={(value) => change.run({ pushEnabled: value })}
      />
      <SwitchRow
        label={t("settings.pushLike")}
        isOn={isOn && pushLike}
        isDisabled={!isOn}
        onChange={(value) => change.run({ pushLike: value })}
      />
      <SwitchRow
        label={t("settings.pushFollow")}
        isOn={isOn && pushFollow}
        isDisabled={!isOn}
        onChange={(value) => change.run({ pushFollow: value })}
      />
      <Problem message={change.problem} />
    </Section>
  );
};
