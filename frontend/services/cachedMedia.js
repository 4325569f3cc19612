import { Directory, Paths } from 'expo-file-system';

// Where the picker, the resizer and the poster generator write their copies.
const DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'VideoThumbnails'];

export async function deleteCachedMedia() {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
