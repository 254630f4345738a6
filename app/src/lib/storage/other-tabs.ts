/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onChangeElsewhere = (_key: string, _listener: () => void): void => {};

export const oneTabAtATime = (_name: string, work: () => Promise<void>): Promise<void> => work();
