import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../services';

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // A leftover cache file must not fail the launch or a transfer. The next launch retries.
  }
}

function recreateDirectory(directory: Directory): void {
  deleteDirectory(directory);
  directory.create({ idempotent: true });
}

export function createFileService(): FileService {
  const exportDirectory = new Directory(Paths.cache, 'export');
  const importDirectory = new Directory(Paths.cache, 'import');
  deleteDirectory(exportDirectory);
  deleteDirectory(importDirectory);

  return {
    async shareFile(fileName, content) {
      recreateDirectory(exportDirectory);
      const file = new File(exportDirectory, fileName);
      file.write(content);
      try {
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      } finally {
        // On Android the receiving app may read the file later, so it stays until the next export
        // or launch.
        if (Platform.OS === 'ios') deleteDirectory(exportDirectory);
      }
    },

    async pickFile() {
      // Providers report JSON as text/plain, application/octet-stream and other types.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      // A copy that is never read stays in importDirectory until the next import or launch.
      recreateDirectory(importDirectory);
      const file = new File(asset.uri);
      await file.move(importDirectory);
      return {
        sizeInBytes: file.size,
        readText: () => file.text().finally(() => deleteDirectory(importDirectory)),
      };
    },
  };
}
