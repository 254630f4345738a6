import type { BottomTabBarProps } from "expo-router/js-tabs";
import { asMember } from "@/lib/auth/gate";
import { t } from "@/lib/i18n/translate";
import { goTo } from "@/lib/navigation/go";
import type { Target } from "@/shared/ui/touchable/Touchable";

const PLACES = {
  home: { href: "/", group: "(home)", isForMembers: false },
  search: { href: "/search", group: "(search)", isForMembers: false },
  upload: { href: "/upload", group: undefined, isForMembers: true },
  activity: { href: "/activity", group: "(inbox)", isForMembers: true },
  profile: { href: "/me", group: "(me)", isForMembers: true },
} as const;

export type Place = keyof typeof PLACES;

export type Destination = {
  label: string;
  isCurrent: boolean;
  link: Target & { "aria-current"?: "page" };
};

/** One entry of the tab bar or the top bar. */
export const destinationOf = (
  place: Place,
  { state, navigation }: BottomTabBarProps,
): Destination => {
  const { href, group, isForMembers } = PLACES[place];
  const tab = state.routes.find((route) => route.name === group);
  const isCurrent = tab === state.routes[state.index];

  const open = (): void => {
    if (!tab) {
      goTo(href);
      return;
    }
    // On the current tab, this takes its stack to the first screen and its list to the top.
    navigation.emit({ type: "tabPress", target: tab.key, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(tab.name);
  };

  return {
    label: t(`common.${place}`),
    isCurrent,
    link: {
      href,
      "aria-current": isCurrent ? "page" : undefined,
      onPress: () => (isForMembers ? asMember(open) : open()),
    },
  };
};
