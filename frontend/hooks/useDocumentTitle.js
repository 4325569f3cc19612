/** No-op on iOS and Android, which have no document. See `useDocumentTitle.web.js`. */
export function useDocumentTitle() {}
