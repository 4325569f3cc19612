/** No-op on iOS and Android, which have no window events. See `useWindowEvent.web.js`. */
export function useWindowEvent() {}
