import { FIELDS } from "@tackwall/contract/fields";
import { formatLink } from "@tackwall/contract/format";
import { type ReactNode, useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { saveProfile } from "@/lib/api/account";
import type { Me } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { AvatarEditor } from "@/pages/studio/components/avatar-editor/AvatarEditor";
import { ProfilePreview } from "@/pages/studio/components/profile-preview/ProfilePreview";
import { useWrite } from "@/shared/hooks/useAction";
import { LeaveGuard } from "@/shared/navigation/LeaveGuard";
import { Button } from "@/shared/ui/button/Button";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { ListField } from "@/shared/ui/field/ListField";
import { submitWith } from "@/shared/ui/field/submit-with";
import { TextField } from "@/shared/ui/field/TextField";
import { Panel } from "@/shared/ui/layout/Panel";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";
import { AvailabilityFields } from "./AvailabilityFields";
import { changesTo, type ProfileValues, profileValues } from "./profile-values";

export const ProfileForm = ({ me }: { me: Me }): ReactNode => {
  const { control, handleSubmit, getValues } = useForm({
    values: profileValues(me),
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = useWatch({
    control,
    compute: (typed) => Object.keys(changesTo(me, typed)).length > 0,
  });
  const { field: enquiries } = useController({ control, name: "acceptsEnquiries" });
  const [preview, setPreview] = useState<ProfileValues>();
  const [isSaved, setIsSaved] = useState(false);
  const save = useWrite(async (typed: ProfileValues) => {
    await saveProfile(changesTo(me, typed));
    setIsSaved(true);
  });

  return (
    <ColumnScreen
      title={t("studio.editProfile")}
      exit="close"
      barEnd={
        <Button
          look="plain"
          label={t("studio.preview")}
          onPress={() => setPreview(profileValues(getValues()))}
        />
      }
      footer={
        <SubmitButton
          action={save}
          label={t("common.save")}
          onPress={submitWith(handleSubmit, save.run)}
        />
      }
    >
      <AvatarEditor me={me} />
      <TextField
        control={control}
        name="displayName"
        rule={FIELDS.displayName}
        label={t("common.name")}
        autoComplete="name"
      />
      <TextField
        control={control}
        name="headline"
        rule={FIELDS.headline}
        label={t("studio.headline")}
        placeholder={t("studio.headlineHint")}
      />
      <TextField control={control} name="bio" rule={FIELDS.bio} label={t("studio.bio")} multiline />
      <TextField
        control={control}
        name="location"
        rule={FIELDS.location}
        label={t("studio.location")}
      />
      <AvailabilityFields control={control} />
      <Panel>
        <SwitchRow
          label={t("studio.acceptEnquiries")}
          hint={t("studio.acceptEnquiriesHint")}
          isOn={enquiries.value}
          onChange={enquiries.onChange}
        />
      </Panel>
      <TextField
        control={control}
        name="about"
        rule={FIELDS.about}
        label={t("profile.tab_about")}
        multiline
      />
      <ListField
        control={control}
        name="specialties"
        rule={FIELDS.specialties}
        label={t("profile.specialties")}
        hint={t("common.commaHint")}
      />
      <ListField
        control={control}
        name="links"
        rule={FIELDS.links}
        label={t("profile.links")}
        hint={t("studio.linksHint")}
        labelOf={formatLink}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {preview && <ProfilePreview me={me} values={preview} onClose={() => setPreview(undefined)} />}
      <LeaveGuard hasChanges={hasChanges} isSaved={isSaved} />
    </ColumnScreen>
  );
};
