export interface FileExportService {
  /** Offers `text` as a CSV file through the share sheet. */
  shareCsvFile(fileName: string, text: string): Promise<void>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteExportedFiles(): void;
}
