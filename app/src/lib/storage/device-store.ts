import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onChangeElsewhere } from "./other-tabs";

const loaders: (() => unknown)[] = [];

/** State that lasts on this device. Changing its shape needs a new version and a migration. */
export const deviceStore = <State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> => {
  const store = create(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  loaders.push(store.persist.rehydrate);
  onChangeElsewhere(name, store.persist.rehydrate);
  return store;
};

export const loadDeviceStores = (): Promise<unknown> => Promise.all(loaders.map((load) => load()));
