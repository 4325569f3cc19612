import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { ApiError } from './client';

/** An error in the shape of the server's refusal of an upload. */
export const createFileError = (code, limit) =>
  new ApiError({ code: 'invalid_input', fields: { file: { code, limit } } });

/** Requests permission and opens the library. Resolves to an asset, or null if cancelled. */
export async function pickAsset(options) {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) throw new ApiError({ code: 'library_denied' });

  try {
    const { assets } = await launchImageLibraryAsync(options);
    return assets?.[0] ?? null;
  } catch {
    throw createFileError('unsupported_file');
  }
}
