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

/** The open tab and no more of the router's state, so that a bar isn't drawn again for each screen. */
export type TabsProps = Pick<BottomTabBarProps, "navigation"> & {
  currentName?: string;
  currentKey?: string;
};

/** One entry of the tab bar or the top bar. */
export const destinationOf = (
  place: Place,
  { currentName, currentKey, navigation }: TabsProps,
): Destination => {
  const { href, group, isForMembers } = PLACES[place];
  const isCurrent = group === currentName;

  const open = (): void => {
    if (!group) goTo(href);
    else if (!isCurrent) navigation.navigate(group);
    // This takes the tab's stack to its first screen, and its list to the top.
    else navigation.emit({ type: "tabPress", target: currentKey, canPreventDefault: true });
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
