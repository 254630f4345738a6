import type { ReactNode } from "react";
import { openAppSettings } from "@/lib/device/app-settings";
import { t } from "@/lib/i18n/translate";
import { PermissionDenied } from "@/lib/media/media-file";
import type { Picker } from "@/shared/hooks/usePicker";
import { Button } from "@/shared/ui/button/Button";
import { Problem } from "@/shared/ui/field/Problem";
import { Icon } from "@/shared/ui/icon/Icon";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";

/** Why a file wasn't taken, with the way to Settings when a permission is the cause. */
export const PickerProblem = ({ picker }: { picker: Picker }): ReactNode =>
  picker.problem !== undefined && (
    <Panel gap="md">
      <Row>
        <Icon name="alert" color="bad" />
        <Problem message={picker.problem} />
      </Row>
      {picker.error instanceof PermissionDenied && (
        <Button icon="settings" label={t("upload.openSettings")} onPress={openAppSettings} />
      )}
    </Panel>
  );
