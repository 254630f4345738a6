import { type ComponentType, type ReactNode, useEffect } from "react";
import { create } from "zustand";

/** What a stand-in gets beside its part's props. `onRetry` is there once the download has failed. */
export type Awaiting = { onRetry?: () => Promise<void> };

type Parts<Props> = { [Name in keyof Props]: (props: Props[Name]) => ReactNode };

type LazyChunk<Props> = {
  load: () => Promise<void>;
  part: <Name extends keyof Props>(
    name: Name,
    StandIn: ComponentType<Props[Name] & Awaiting>,
  ) => (props: Props[Name] & object) => ReactNode;
};

/** Components that the web downloads together, when one is shown. Unlike `lazy`, a failure can be retried. */
export const lazyChunk = <Props,>(download: () => Promise<Parts<Props>>): LazyChunk<Props> => {
  const useChunk = create<{ parts?: Parts<Props>; hasFailed?: boolean }>(() => ({}));

  const load = async (): Promise<void> => {
    if (useChunk.getState().parts) return;
    await download().then(
      (parts) => useChunk.setState({ parts }),
      () => useChunk.setState({ hasFailed: true }),
    );
  };

  const part: LazyChunk<Props>["part"] = (name, StandIn) =>
    function LazyPart(props) {
      const { parts, hasFailed } = useChunk();
      useEffect(() => void load(), []);
      const Part: ComponentType<typeof props> | undefined = parts?.[name];
      return Part ? (
        <Part {...props} />
      ) : (
        <StandIn {...props} onRetry={hasFailed ? load : undefined} />
      );
    };

  return { load, part };
};
