import { LIMITS } from "@tackwall/contract/limits";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { saveFeatured, useDesignerShots } from "@/lib/api/profiles";
import { useAccount } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";
import { ArrangedShot } from "@/pages/studio/components/arranged-shot/ArrangedShot";
import { useWrite } from "@/shared/hooks/useAction";
import { LeaveGuard } from "@/shared/navigation/LeaveGuard";
import { PagedList } from "@/shared/paged-list/PagedList";
import { uploadAction } from "@/shared/shot/upload-action";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/button/IconButton";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { Gestures } from "@/shared/ui/gestures/gestures";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Section } from "@/shared/ui/layout/Section";
import { Notice } from "@/shared/ui/notice/Notice";
import { BottomBar } from "@/shared/ui/screen/BottomBar";
import { Screen } from "@/shared/ui/screen/Screen";
import { TopBar } from "@/shared/ui/screen/TopBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

const ROW_HEIGHT = 56;

export const ArrangeScreen = (): ReactNode => {
  const { columnGutter } = useLayout();
  const shots = useDesignerShots(useAccount()?.id ?? "");
  const [edited, setEdited] = useState<ShotSummary[]>();
  const [isSaved, setIsSaved] = useState(false);
  const featured = edited ?? shots.items?.filter((shot) => shot.isFeatured) ?? [];
  const others = shots.items?.filter((shot) => !featured.some(({ id }) => id === shot.id));
  const max = LIMITS.featuredShots;

  const save = useWrite(async () => {
    if (edited) await saveFeatured(edited.map(({ id }) => id));
    setIsSaved(true);
  });
  const move = (from: number, to: number): void => {
    const order = [...featured];
    order.splice(to, 0, ...order.splice(from, 1));
    setEdited(order);
  };
  const feature = (shot: ShotSummary): void =>
    featured.length < max
      ? setEdited([...featured, shot])
      : showToast(t("studio.featuredFull", { max }));

  const rows = featured.map((shot, index) => ({
    key: shot.id,
    content: (
      <ArrangedShot shot={shot}>
        <IconButton
          icon="arrowUp"
          label={t("studio.moveUp", { title: shot.title })}
          isDisabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <IconButton
          icon="arrowDown"
          label={t("studio.moveDown", { title: shot.title })}
          isDisabled={index === featured.length - 1}
          onPress={() => move(index, index + 1)}
        />
        <IconButton
          icon="close"
          label={t("studio.unfeature", { title: shot.title })}
          onPress={() => setEdited(featured.filter((other) => other !== shot))}
        />
      </ArrangedShot>
    ),
  }));

  return (
    <Screen title={t("studio.arrange")}>
      <TopBar title={t("studio.arrange")} exit="close" gutter={columnGutter} />
      <PagedList
        list={{ ...shots, items: others }}
        gutter={columnGutter}
        header={
          <Column gap="lg" style={{ paddingHorizontal: columnGutter, paddingVertical: SPACE.xs }}>
            <Section title={t("studio.featured", { used: featured.length, max })}>
              <Text variant="small" color="soft">
                {t("studio.featuredHint")}
              </Text>
              <View style={{ height: rows.length * ROW_HEIGHT }}>
                <Gestures.SortableRows rows={rows} rowHeight={ROW_HEIGHT} onMove={move} />
              </View>
            </Section>
            {others?.length !== 0 && <Section title={t("studio.otherShots")} />}
          </Column>
        }
        renderItem={({ item }) => (
          <Row style={{ minHeight: ROW_HEIGHT }}>
            <ArrangedShot shot={item}>
              <Button
                look="plain"
                icon="pin"
                label={t("studio.feature")}
                aria-label={`${t("studio.feature")} ${item.title}`}
                onPress={() => feature(item)}
              />
            </ArrangedShot>
          </Row>
        )}
        empty={
          featured.length === 0 && (
            <Notice icon="pin" title={t("studio.nothingToArrange")} action={uploadAction()} />
          )
        }
      />
      <BottomBar>
        <SubmitButton action={save} label={t("common.save")} onPress={() => save.run()} />
      </BottomBar>
      <LeaveGuard hasChanges={edited !== undefined} isSaved={isSaved} />
    </Screen>
  );
};
