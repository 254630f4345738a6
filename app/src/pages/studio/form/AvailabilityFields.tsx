import { WORK_TYPE_LABELS, WORK_TYPES, type WorkType } from "@tackwall/contract/vocabulary";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { comingMonths, formatComingMonth, isComingMonth } from "@/lib/dates";
import { t } from "@/lib/i18n/translate";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipChoice } from "@/shared/ui/chip/ChipChoice";
import { FieldFrame } from "@/shared/ui/field/FieldFrame";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";
import type { ProfileValues } from "./profile-values";

const NOW = "now";

export const AvailabilityFields = ({ control }: { control: Control<ProfileValues> }): ReactNode => {
  const { field: isAvailable } = useController({ control, name: "availableForHire" });
  const {
    field: { value: terms, onChange },
  } = useController({ control, name: "availability" });
  const toggle = (type: WorkType): void =>
    onChange({
      ...terms,
      workTypes: WORK_TYPES.filter((other) => terms.workTypes.includes(other) !== (other === type)),
    });

  return (
    <Panel gap="xs">
      <SwitchRow
        label={t("profile.available")}
        isOn={isAvailable.value}
        onChange={isAvailable.onChange}
      />
      {isAvailable.value && (
        <>
          <Row isWrapping>
            {WORK_TYPES.map((type) => (
              <Chip
                key={type}
                label={WORK_TYPE_LABELS[type]}
                isSelected={terms.workTypes.includes(type)}
                onPress={() => toggle(type)}
              />
            ))}
            <Chip
              label={t("profile.remote")}
              isSelected={terms.remote}
              onPress={() => onChange({ ...terms, remote: !terms.remote })}
            />
          </Row>
          <FieldFrame label={t("studio.from")}>
            <ChipChoice
              label={t("studio.from")}
              options={[NOW, ...comingMonths()]}
              labelOf={(month) => (month === NOW ? t("studio.now") : formatComingMonth(month))}
              value={isComingMonth(terms.from) ? terms.from : NOW}
              onChange={(month) => onChange({ ...terms, from: month === NOW ? null : month })}
              gutter={0}
            />
          </FieldFrame>
        </>
      )}
    </Panel>
  );
};
