/** On a phone, only one instance of the app reads the stored session. */
export function useSharedSession() {}
