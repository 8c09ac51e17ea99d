/** A browser's Back leaves the page, and cannot be answered. */
export function useBackButton() {}
