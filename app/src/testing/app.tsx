import { readdirSync } from "node:fs";
import { join } from "node:path";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { newProcess } from "./process";

type Name = string | RegExp;

const ROUTES = join(__dirname, "../app");

const routes = Object.assign((file: string) => require(join(ROUTES, file)), {
  keys: () =>
    readdirSync(ROUTES, { recursive: true })
      .map((file) => `./${file}`)
      .filter((file) => /\.tsx?$/.test(file)),
});

/**
 * Starts the app cold, from its icon or from a link. Expo Router's `renderRouter` won't do here:
 * it stops the clock, and cuts the router off from the system's links.
 */
export const launchApp = async (link?: string): Promise<void> => {
  await newProcess(link);
  const { ExpoRoot } = require("expo-router");
  render(<ExpoRoot context={routes} />);
  await screen.findAllByRole(/button|link/);
};

export const findControl = (name: Name): Promise<ReactTestInstance> =>
  screen.findByRole(/button|link|switch|checkbox/, { name, disabled: false });

export const press = async (name: Name): Promise<void> =>
  void fireEvent.press(await findControl(name));

export const type = async (label: Name, text: string): Promise<void> =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const ancestorsOf = ({ parent }: ReactTestInstance): ReactTestInstance[] =>
  parent ? [parent, ...ancestorsOf(parent)] : [];

/** Recognises taps as Gesture Handler's native side does: one that waits on a winner fails. */
export const tap = async (view: ReactTestInstance, times = 1): Promise<void> => {
  // Gestures learn of each other a tick after they are drawn.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  const { State } = require("react-native-gesture-handler");
  const detector = ancestorsOf(view).find(({ props }) => props.gesture);
  const matches = detector?.props.gesture
    .toGestureArray()
    .filter(
      ({ handlerName, config }) =>
        handlerName === "TapGestureHandler" && (config.numberOfTaps ?? 1) <= times,
    );
  const tags = matches.map(({ handlerTag }) => handlerTag);
  const beaten = matches.filter(({ config }) =>
    config.requireToFail?.some((tag) => tags.includes(tag)),
  );
  for (const gesture of matches) {
    const states = beaten.includes(gesture)
      ? [State.BEGAN, State.FAILED]
      : [State.BEGAN, State.ACTIVE, State.END];
    act(() => {
      states.forEach((state, index) => {
        require("react-native").DeviceEventEmitter.emit("onGestureHandlerStateChange", {
          handlerTag: gesture.handlerTag,
          oldState: states[index - 1] ?? State.UNDETERMINED,
          state,
        });
      });
    });
  }
};
