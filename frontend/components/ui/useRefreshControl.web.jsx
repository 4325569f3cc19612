/** react-native-web has no pull to refresh. */
export function useRefreshControl() {}
