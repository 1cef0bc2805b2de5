import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExportService } from './FileExportService';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export class ExpoFileExportService implements FileExportService {
  // The file outlives the share sheet: on Android the receiving app can read it later.
  async shareCsvFile(fileName: string, text: string): Promise<void> {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  }

  deleteExportedFiles(): void {
    const exportDirectory = getExportDirectory();
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
  }
}
