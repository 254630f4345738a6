import type { ReactNode } from "react";
import { Icon } from "@/shared/ui/icon/Icon";
import type { IconName } from "@/shared/ui/icon/icons";
import { Column } from "@/shared/ui/layout/Column";
import { Text } from "@/shared/ui/text/Text";
import { type Target, Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { BORDER, SIZE, SPACE } from "@/theme/tokens";

type Props = Target & { label: string; icon?: IconName; isDanger?: boolean };

export const MenuRow = ({ label, icon, isDanger, ...target }: Props): ReactNode => (
  <Touchable {...target} style={useStyles().row}>
    {icon && <Icon name={icon} color={isDanger ? "bad" : "soft"} />}
    <Column isGrowing>
      <Text color={isDanger ? "bad" : "text"} numberOfLines={2}>
        {label}
      </Text>
    </Column>
    {target.href !== undefined && <Icon name="chevronRight" color="faint" />}
    {target.url !== undefined && <Icon name="externalLink" size="xs" color="faint" />}
  </Touchable>
);

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.bar,
    borderBottomWidth: BORDER.rule,
    borderColor: colors.rule,
  },
}));
