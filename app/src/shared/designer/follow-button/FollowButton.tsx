import type { ReactNode } from "react";
import { setFollowed, useIsFollowed } from "@/lib/api/follows";
import type { Designer } from "@/lib/api/generated/types.gen";
import { writeAsMember } from "@/lib/auth/gate";
import { currentAccount, useIsMe } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";

type Props = Pick<ButtonProps, "isGrowing"> & { designer: Designer; isMain?: boolean };

export const FollowButton = ({ designer, isMain, isGrowing }: Props): ReactNode => {
  const { id, displayName: name } = designer;
  const isFollowed = useIsFollowed(designer);
  if (useIsMe(id)) return null;
  const label = isFollowed ? t("profile.unfollow") : t("profile.follow");
  return (
    <Button
      label={label}
      aria-label={`${label} ${name}`}
      look={isMain && !isFollowed ? "primary" : "outline"}
      isGrowing={isGrowing}
      // A visitor may turn out to be this very designer once signed in.
      onPress={() =>
        writeAsMember(() => currentAccount()?.id !== id && setFollowed(id, !isFollowed))
      }
    />
  );
};
