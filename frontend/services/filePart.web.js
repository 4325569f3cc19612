export const createFilePart = async ({ uri }) => (await fetch(uri)).blob();
