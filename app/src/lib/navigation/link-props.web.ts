import type { PressableProps } from "react-native";
import type { Follow } from "./link-props";

type AnchorProps = PressableProps & { href: string; hrefAttrs?: { target: string; rel: string } };

/** A real link: a click with a modifier key is left to the browser, to open a new tab. */
export const innerLinkProps = (href: string, follow: Follow): AnchorProps => ({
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
