import { pickPhoto } from '../services/photoPicker';
import { useApi } from './useApi';

/** Returns a function that picks and uploads a photo, resolving to its URL or null if cancelled. */
export function useUploadPhoto() {
  const api = useApi();
  return async () => {
    const photo = await pickPhoto();
    return photo && (await api.media.upload(photo)).url;
  };
}
