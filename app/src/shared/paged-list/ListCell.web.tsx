import type { KeyboardEvent, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

const stopsIn = (element: Element | null | undefined, isBackwards: boolean): HTMLElement[] => {
  const stops = [...(element?.querySelectorAll<HTMLElement>("a[href], [tabindex='0']") ?? [])];
  return isBackwards ? stops.reverse() : stops;
};

const tabOnwards = ({
  key,
  shiftKey,
  target,
  currentTarget: cell,
}: KeyboardEvent<HTMLElement>): boolean => {
  if (key !== "Tab" || target !== stopsIn(cell, shiftKey).at(-1)) return false;
  const list = cell.parentElement;
  const neighbour = list?.querySelector(
    `[data-index="${Number(cell.dataset.index) + (shiftKey ? -1 : 1)}"]`,
  );
  const [next] = stopsIn(neighbour, shiftKey);
  next?.focus();
  // At either end, the browser carries on from the list's edge.
  if (!next) stopsIn(list, shiftKey).at(-1)?.focus({ preventScroll: true });
  return next !== undefined;
};

const onKeyDownCapture = (event: KeyboardEvent<HTMLElement>): void => {
  if (tabOnwards(event)) event.preventDefault();
};

/** Recycled cells lie in the page out of order, so Tab is led from each to the next by index. */
export const ListCell = ({ index, ...rest }: ViewProps & { index: number }): ReactNode => (
  <View {...rest} {...{ dataSet: { index }, onKeyDownCapture }} />
);
