import { FIELDS } from "@tackwall/contract/fields";
import type { ReactNode } from "react";
import { type Relation, useRelatives } from "@/lib/api/follows";
import { useProfile } from "@/lib/api/profiles";
import { t } from "@/lib/i18n/translate";
import { goBack } from "@/lib/navigation/go";
import { missingProfile } from "@/pages/profile/missing-profile";
import { DesignerRow } from "@/shared/designer/designer-row/DesignerRow";
import { Unloaded } from "@/shared/navigation/Unloaded";
import { ListScreen } from "@/shared/paged-list/ListScreen";
import { Notice } from "@/shared/ui/notice/Notice";

export const RelationsScreen = ({
  username,
  relation,
}: {
  username: string;
  relation: Relation;
}): ReactNode => {
  const profile = useProfile(FIELDS.username.tidy(username));
  const people = useRelatives(relation, profile.data?.id);
  const title = t(`profile.${relation}`);
  if (!profile.data) return <Unloaded remote={profile} title={title} missing={missingProfile()} />;
  return (
    <ListScreen
      title={title}
      list={people}
      renderItem={({ item }) => <DesignerRow designer={item} />}
      empty={
        <Notice
          icon="users"
          title={t(`profile.no_${relation}`)}
          action={{ label: t("profile.backToProfile"), onPress: goBack }}
        />
      }
    />
  );
};
