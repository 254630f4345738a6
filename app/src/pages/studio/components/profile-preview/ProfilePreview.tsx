import { FIELDS } from "@tackwall/contract/fields";
import { invitesEnquiries } from "@tackwall/contract/profile";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Me, User } from "@/lib/api/generated/types.gen";
import { useDesignerShots } from "@/lib/api/profiles";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";
import type { ProfileValues } from "@/pages/studio/form/profile-values";
import { ProfileAbout } from "@/shared/designer/profile-about/ProfileAbout";
import { ProfileIntro } from "@/shared/designer/profile-intro/ProfileIntro";
import { Thumbnail } from "@/shared/shot/thumbnail/Thumbnail";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/layout/Row";
import { Sheet } from "@/shared/ui/sheet/Sheet";

const SHOWN = 2;

export const ProfilePreview = ({
  me,
  values,
  onClose,
}: {
  me: Me;
  values: ProfileValues;
  onClose: () => void;
}): ReactNode => {
  const { items = [] } = useDesignerShots(me.id);
  const user: User = {
    ...me,
    ...values,
    username: me.username ?? "",
    links: values.links.filter((link) => !FIELDS.link.problem(link)),
    availability: { ...me.availability, ...values.availability },
  };
  const isForHire = invitesEnquiries(user);
  const explain = (): void => showToast(t("studio.onlyPreview"));

  return (
    <Sheet title={t("studio.preview")} onClose={onClose}>
      <View>
        <ProfileIntro user={user} />
        <Row style={!isForHire && styles.followFirst}>
          {user.acceptsEnquiries && (
            <Button
              isGrowing
              look={isForHire ? "primary" : "outline"}
              icon="mail"
              label={t("enquiry.title")}
              onPress={explain}
            />
          )}
          <Button
            isGrowing
            look={isForHire ? "outline" : "primary"}
            label={t("profile.follow")}
            onPress={explain}
          />
        </Row>
      </View>
      <Row isSpread>
        {items.slice(0, SHOWN).map((shot) => (
          <View key={shot.id} style={styles.shot}>
            <Thumbnail media={shot.media} label={shot.title} />
          </View>
        ))}
      </Row>
      <ProfileAbout user={user} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  followFirst: { flexDirection: "row-reverse" },
  shot: { flex: 1 / SHOWN },
});
