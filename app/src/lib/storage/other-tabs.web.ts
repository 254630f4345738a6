export const onChangeElsewhere = (key: string, listener: () => void): void =>
  window.addEventListener("storage", (event) => {
    if (event.key === key) listener();
  });

/** Browsers offer locks only to secure pages. */
export const oneTabAtATime = async (name: string, work: () => Promise<void>): Promise<void> =>
  navigator.locks ? navigator.locks.request(name, work) : work();
