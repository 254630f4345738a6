import type { ReactNode } from "react";
import { Circle, Rect, Svg } from "react-native-svg";
import { t } from "@/lib/i18n/translate";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { useColors } from "@/theme/scheme";
import { SPACE } from "@/theme/tokens";

export const Wordmark = ({ headingLevel }: { headingLevel?: 1 }): ReactNode => {
  const colors = useColors();
  return (
    <Row>
      <Svg aria-hidden width={SPACE.xl} height={SPACE.xl} viewBox="0 0 24 24">
        <Rect
          x={3.5}
          y={6}
          width={17}
          height={16}
          rx={1}
          fill={colors.text}
          transform="rotate(-7 12 14)"
        />
        <Circle
          cx={11.2}
          cy={5.4}
          r={4.55}
          fill={colors.accent}
          stroke={colors.page}
          strokeWidth={1.3}
        />
      </Svg>
      <Text variant="title" headingLevel={headingLevel}>
        {t("common.appName")}
      </Text>
    </Row>
  );
};
