import { PHOTO } from '@levelpitch/domain/limits.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { createFileError, pickAsset } from './mediaLibrary';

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
  return {
    kind: 'photo',
    uri: saved.uri,
    mimeType: `image/${format}`,
    width: saved.width,
    height: saved.height,
  };
}

/** Opens the photo library. Resolves to a resized file, or null if the user cancels. */
export async function pickPhoto() {
  // `Compatible` makes iOS convert HEIC to JPEG.
  const asset = await pickAsset({
    mediaTypes: 'images',
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  try {
    return asset && (await resizePhoto(asset));
  } catch {
    throw createFileError('not_a_photo');
  }
}
