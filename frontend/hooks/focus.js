// iOS and Android move the focus into a new screen or modal themselves. See `focus.web.js`.

export function useScreenFocus() {}

export function useSheetFocus() {}
