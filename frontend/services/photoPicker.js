import { PHOTO } from '@levelpitch/domain/limits.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { ApiError } from './client';

const COMPRESSION_QUALITY = 0.85;

async function resizePhoto({ uri, width, height, mimeType }) {
  const photo = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO.side)
    photo.resize(width > height ? { width: PHOTO.side } : { height: PHOTO.side });

  // PNG preserves a crest's transparency.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await (
    await photo.renderAsync()
  ).saveAsync({ format, compress: COMPRESSION_QUALITY });
  return { uri: saved.uri, mimeType: `image/${format}` };
}

/** Opens the photo library. Resolves to a resized file, or null if the user cancels. */
export async function pickPhoto() {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) throw new ApiError({ code: 'library_denied' });

  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets && (await resizePhoto(assets[0]));
  } catch {
    throw new ApiError({ code: 'invalid_input', fields: { file: { code: 'not_a_photo' } } });
  }
}
