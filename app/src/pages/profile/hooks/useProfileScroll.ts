import type { FlashListRef } from "@shopify/flash-list";
import type { ProfileTab } from "@tackwall/contract/profile";
import { useScrollToTop } from "expo-router";
import { useLayoutEffect, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { ProfileItem } from "@/pages/profile/components/profile-work/ProfileWork";
import type { PagedListProps } from "@/shared/paged-list/PagedList";
import { SPACE } from "@/theme/tokens";

type ProfileScroll = {
  scroll: Pick<
    PagedListProps<ProfileItem>,
    "ref" | "onScroll" | "onContentSizeChange" | "minHeight"
  >;
  isNameHidden: boolean;
  isStuck: boolean;
  onIntroLayout: (event: LayoutChangeEvent) => void;
  onFrameLayout: (event: LayoutChangeEvent) => void;
};

/** The tabs share one list. This sticks them under the top bar, and gives each back the place that it had. */
export const useProfileScroll = (tab: ProfileTab): ProfileScroll => {
  const ref = useRef<FlashListRef<ProfileItem>>(null);
  const [introHeight, setIntroHeight] = useState(0);
  const [frameHeight, setFrameHeight] = useState(0);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [isStuck, setIsStuck] = useState(false);
  const current = useRef({ tab, offset: 0 });
  const places = useRef<Partial<Record<ProfileTab, number>>>({});
  const awaited = useRef<number>(undefined);
  useScrollToTop(ref);

  useLayoutEffect(() => {
    const left = current.current;
    if (left.tab === tab) return;
    places.current[left.tab] = left.offset;
    const place = places.current[tab] ?? 0;
    const offset = place > introHeight ? place : Math.min(left.offset, introHeight);
    current.current = { tab, offset };
    awaited.current = offset;
    ref.current?.scrollToOffset({ offset, animated: false });
  }, [tab, introHeight]);

  return {
    scroll: {
      ref,
      // Even a short tab can scroll far enough to keep the tabs stuck.
      minHeight: introHeight + frameHeight,
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        current.current.offset = contentOffset.y;
        if (Math.abs(contentOffset.y - (awaited.current ?? 0)) < 1) awaited.current = undefined;
        setIsNameHidden(contentOffset.y > SPACE.xxl);
        setIsStuck(introHeight > 0 && contentOffset.y >= Math.floor(introHeight));
      },
      // The list may reach its full height only after the tab has changed.
      onContentSizeChange: () => {
        if (awaited.current && awaited.current > introHeight)
          ref.current?.scrollToOffset({ offset: awaited.current, animated: false });
        awaited.current = undefined;
      },
    },
    isNameHidden,
    isStuck,
    onIntroLayout: ({ nativeEvent }) => setIntroHeight(nativeEvent.layout.height),
    onFrameLayout: ({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height),
  };
};
