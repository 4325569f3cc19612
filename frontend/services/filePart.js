/** React Native's `FormData` streams a file from its URI. */
export const createFilePart = ({ uri, mimeType }) => ({ uri, type: mimeType, name: 'upload' });
