import { formatCount } from "@tackwall/contract/format";
import { shotPath } from "@tackwall/contract/links";
import { type ReactNode, useState } from "react";
import { Deferred } from "@/deferred/deferred";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { useLike } from "@/lib/api/shots";
import { writeAsMember } from "@/lib/auth/gate";
import { shareLink } from "@/lib/device/share";
import { t } from "@/lib/i18n/translate";
import { chooseLike } from "@/shared/shot/choose-like";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/layout/Row";
import { selectedProps } from "@/shared/ui/touchable/selected-props";

export const ShotActions = ({
  summary,
  isSaved,
}: {
  summary: ShotSummary;
  isSaved: boolean;
}): ReactNode => {
  const { id, title } = summary;
  const { isLiked, count } = useLike(summary);
  const [isSaving, setIsSaving] = useState(false);
  return (
    <Row>
      <Button
        isGrowing
        {...selectedProps(isLiked)}
        look={isLiked ? "active" : "outline"}
        icon="heart"
        isIconFilled={isLiked}
        label={formatCount(count)}
        aria-label={t("shot.likeNamed", { count, title })}
        onPress={() => chooseLike(id, !isLiked)}
      />
      <Button
        isGrowing
        look={isSaved ? "active" : "outline"}
        icon={isSaved ? "folderCheck" : "folderPlus"}
        label={isSaved ? t("shot.saved") : t("common.save")}
        onPress={() => writeAsMember(() => setIsSaving(true))}
      />
      <Button
        isGrowing
        icon="share"
        label={t("common.share")}
        onPress={() => shareLink(title, shotPath(summary))}
      />
      {isSaving && <Deferred.SaveSheet shotId={id} onClose={() => setIsSaving(false)} />}
    </Row>
  );
};
