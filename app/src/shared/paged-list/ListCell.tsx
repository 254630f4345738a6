/** Phones order focus by position, so the list's own cell serves. */
export const ListCell = undefined;
