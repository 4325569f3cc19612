import { MINUTE } from '@levelpitch/domain/time.js';
import { pickPhoto } from '../services/photoPicker';
import { useApi } from './useApi';

// The form cannot be saved until the upload has ended.
const UPLOAD_TIMEOUT = 2 * MINUTE;

/** Returns a function that picks and uploads a photo, resolving to its URL or null if cancelled. */
export function useUploadPhoto(setUploading) {
  const api = useApi();
  return async () => {
    const photo = await pickPhoto();
    if (!photo) return null;

    setUploading(true);
    const { url } = await api.media
      .upload(photo, { timeout: UPLOAD_TIMEOUT })
      .finally(() => setUploading(false));
    return url;
  };
}
