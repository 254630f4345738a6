import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { Thumbnail } from "@/shared/shot/thumbnail/Thumbnail";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { SIZE } from "@/theme/tokens";

export const ArrangedShot = ({
  shot,
  children,
}: PropsWithChildren<{ shot: ShotSummary }>): ReactNode => (
  <>
    <Row isGrowing>
      <View style={styles.picture}>
        <Thumbnail media={shot.media} />
      </View>
      <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {shot.title}
      </Text>
    </Row>
    {children}
  </>
);

const styles = StyleSheet.create({ picture: { width: SIZE.miniature } });
