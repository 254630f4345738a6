import { type ReactNode, useState } from "react";
import { removeAvatar } from "@/lib/api/account";
import type { Me } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import type { MediaFile } from "@/lib/media/media-file";
import { hasCamera } from "@/lib/media/picker";
import { useWrite } from "@/shared/hooks/useAction";
import { usePicker } from "@/shared/hooks/usePicker";
import { PickerProblem } from "@/shared/picker-problem/PickerProblem";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Problem } from "@/shared/ui/field/Problem";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { CropSheet } from "./CropSheet";

export const AvatarEditor = ({ me }: { me: Me }): ReactNode => {
  const [file, setFile] = useState<MediaFile>();
  const picker = usePicker("avatar", setFile);
  const remove = useWrite(removeAvatar);
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar person={me} size="lg" />
        <Row gap="xxs" isGrowing isWrapping>
          <Button
            label={me.avatarUrl ? t("studio.changePhoto") : t("studio.addPhoto")}
            isBusy={picker.isBusy}
            onPress={() => picker.pick("photos")}
          />
          <Row gap="xxs">
            {hasCamera() && (
              <IconButton
                icon="camera"
                label={t("upload.takePhoto")}
                onPress={() => picker.pick("camera")}
              />
            )}
            {me.avatarUrl !== null && (
              <IconButton
                icon="trash"
                label={t("studio.removePhoto")}
                isDisabled={remove.isBusy}
                onPress={() => remove.run()}
              />
            )}
          </Row>
        </Row>
      </Row>
      <PickerProblem picker={picker} />
      <Problem message={remove.problem} />
      {file && <CropSheet file={file} onClose={() => setFile(undefined)} />}
    </Column>
  );
};
