export const onChangeElsewhere = (key: string, listener: () => void): void =>
  window.addEventListener("storage", (event) => {
    if (event.key === key) listener();
  });
