import { createFilePart } from './filePart';

export const createMediaService = (client) => ({
  async upload(file) {
    const form = new FormData();
    form.append('file', await createFilePart(file));
    // No timeout: an upload on a slow connection can exceed the default.
    return client.post('/media', form, {
      timeout: 0,
      headers: { 'Content-Type': 'multipart/form-data' },
    });
  },
});
