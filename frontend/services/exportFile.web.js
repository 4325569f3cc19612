export function saveExportFile(json) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = 'levelpitch.json';
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download leaves no copy in the app's storage. */
export async function deleteExportFile() {}
