import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onChangeElsewhere } from "./other-tabs";

export type StoreName = `tackwall.${"code" | "drafts" | "enquiries" | "session" | "settings"}`;

export type Stored = { persist: { rehydrate: () => unknown } };

/** State that lasts on this device. Changing its shape needs a new version and a migration. */
export const deviceStore = <State extends object>(
  name: StoreName,
  initial: State,
): UseBoundStore<StoreApi<State>> & Stored => {
  const store = create(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  onChangeElsewhere(name, store.persist.rehydrate);
  return store;
};
