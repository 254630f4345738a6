import type { ReactNode } from "react";
import { themedStyles } from "@/theme/scheme";
import { BORDER, RADIUS, SPACE } from "@/theme/tokens";
import { Column, type ColumnProps } from "./Column";

export const Panel = ({ style, ...rest }: ColumnProps): ReactNode => (
  <Column {...rest} style={[useStyles().panel, style]} />
);

const useStyles = themedStyles((colors) => ({
  panel: {
    padding: SPACE.md,
    backgroundColor: colors.panel,
    borderColor: colors.rule,
    borderWidth: BORDER.rule,
    borderRadius: RADIUS.box,
  },
}));
