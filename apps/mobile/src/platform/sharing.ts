import type { FilePath } from './files';

export type SharedMimeType = 'application/pdf' | 'text/csv' | 'application/zip';

/** Both methods open the system share sheet, and also resolve when the user cancels it. */
export interface Sharing {
  /** `subject` is the subject line when the user chooses email. */
  shareText(options: { message: string; subject?: string }): Promise<void>;
  /** The recipient sees the last segment of `path` as the file name. */
  shareFile(options: { path: FilePath; mimeType: SharedMimeType; title: string }): Promise<void>;
}
