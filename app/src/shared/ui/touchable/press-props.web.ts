import type { KeyboardEvent } from "react";
import type { PressableProps } from "react-native";
import type { OnPress } from "./press-props";

type AnchorProps = PressableProps & { href: string; hrefAttrs?: { target: string; rel: string } };

/** A real link: a click with a modifier key is left to the browser, to open a new tab. */
export const innerLinkProps = (href: string, follow: OnPress): AnchorProps => ({
  href,
  role: "link",
  onPress: (event) => {
    const click = event.nativeEvent;
    if (click instanceof MouseEvent && (click.metaKey || click.ctrlKey || click.shiftKey)) return;
    event.preventDefault();
    follow(event);
  },
});

export const outerLinkProps = (href: string): AnchorProps => ({
  href,
  role: "link",
  hrefAttrs: { target: "_blank", rel: "noopener nofollow ugc" },
});

// react-native-web answers Space only on a real button, and not on a switch, checkbox or tab.
const onKeyDown = (event: KeyboardEvent<HTMLElement>): void => {
  if (event.key !== " " || event.currentTarget instanceof HTMLButtonElement) return;
  event.preventDefault();
  event.currentTarget.click();
};

export const buttonProps = (
  onPress?: OnPress,
): PressableProps & { onKeyDown: typeof onKeyDown } => ({ role: "button", onPress, onKeyDown });
