/** React Native's `FormData` reads a file from its URI. iOS holds all of it in memory. */
export const createFilePart = ({ uri, mimeType }) => ({ uri, type: mimeType, name: 'upload' });
