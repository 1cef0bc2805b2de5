import type { FileExportService } from '@alight/mobile/src/services/FileExportService';

/** Saves the file as a browser download, since the preview has no share sheet. */
export class DownloadFileExportService implements FileExportService {
  private readonly objectUrls: string[] = [];

  shareCsvFile(fileName: string, text: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    this.objectUrls.push(link.href);
    return Promise.resolve();
  }

  deleteExportedFiles(): void {
    this.objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  }
}
