import { createFilePart } from './filePart';

export const createMediaService = (client) => ({
  /** `options` may hold axios's `signal`, `timeout` and `onUploadProgress`. */
  async upload(file, options) {
    const form = new FormData();
    form.append('file', await createFilePart(file));
    // An upload on a slow connection can exceed the client's usual timeout.
    return client.post('/media', form, {
      timeout: 0,
      headers: { 'Content-Type': 'multipart/form-data' },
      ...options,
    });
  },
});
