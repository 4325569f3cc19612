import { createFilePart } from './filePart';

export const createMediaService = (client) => ({
  /** `options` may hold axios's `signal` and `onUploadProgress`. */
  async upload(file, options) {
    const form = new FormData();
    form.append('file', await createFilePart(file));
    // No timeout: an upload on a slow connection can exceed the default.
    return client.post('/media', form, {
      timeout: 0,
      headers: { 'Content-Type': 'multipart/form-data' },
      ...options,
    });
  },
});
