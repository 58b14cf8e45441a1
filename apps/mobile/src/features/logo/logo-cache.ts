/** The phone's copy of the company logo, which offline reports print. */
import { getLogoContentType } from '@drying/protocol/logo';
import { runTransfer } from '../../api/file-transfer';
import type { Database } from '../../database/database';
import type { FilePath, Files } from '../../platform/files';
import type { Session } from '../../session/session';

const CACHED_LOGO_KEY = 'cached_logo_url';

export function getLogoPath(logoUrl: string): FilePath {
  return `durable/logos/${logoUrl.slice(logoUrl.lastIndexOf('/') + 1)}`;
}

/** The `logo_url` whose file this phone has. */
export function getCachedLogoUrl(database: Database): Promise<string | null> {
  return database.getLocalValue<string>(CACHED_LOGO_KEY);
}

/** Downloads the current logo unless the phone has it, and deletes the one before. */
export async function updateLogoCache(session: Session, files: Files): Promise<void> {
  const { api, database } = session;
  const logoUrl = session.company.logo_url;
  if (logoUrl !== null && !(await files.exists(getLogoPath(logoUrl)))) {
    const path = getLogoPath(logoUrl);
    await runTransfer(api, '/company/logo', { path }, (options) => files.download(options));
  }

  const previousUrl = await getCachedLogoUrl(database);
  if (previousUrl === logoUrl) return;
  await database.setLocalValue(CACHED_LOGO_KEY, logoUrl);
  if (previousUrl !== null) await files.delete(getLogoPath(previousUrl));
}

/** Null when the file cannot be read: a report then prints without the logo. */
export function readLogoDataUri(files: Files, logoUrl: string): Promise<string | null> {
  return files.readBase64(getLogoPath(logoUrl)).then(
    (base64) => `data:${getLogoContentType(logoUrl)};base64,${base64}`,
    () => null,
  );
}
