import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportFile = () => new File(Paths.cache, 'levelpitch.json');

/** Opens the share sheet, from which the user saves or sends the file. */
export async function saveExportFile(json) {
  const file = getExportFile();
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The receiving app may read the file after `shareAsync` resolves, so sign-out deletes it. */
export async function deleteExportFile() {
  const file = getExportFile();
  if (file.exists) file.delete();
}
