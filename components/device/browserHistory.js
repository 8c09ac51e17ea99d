/** A phone has no addresses, and its Back reaches the navigator by itself. */
export function useBrowserHistory() {}
