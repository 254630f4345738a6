/** Only a browser shows page titles. */
export const usePageTitle = (_title: string | undefined): void => {};
