import { pickPhoto } from '../services/photoPicker';
import { useApi } from './useApi';

/** Returns a function that picks and uploads a photo, resolving to its URL or null if cancelled. */
export function useUploadPhoto(setUploading) {
  const api = useApi();
  return async () => {
    const photo = await pickPhoto();
    if (!photo) return null;

    setUploading(true);
    const { url } = await api.media.upload(photo).finally(() => setUploading(false));
    return url;
  };
}
