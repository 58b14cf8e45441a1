import { logoResponseSchema } from '@drying/protocol/logo';
import { runTransfer } from '../../api/file-transfer';
import { requestThenSync } from '../../api/request-then-sync';
import type { FilePath, Files } from '../../platform/files';
import type { Session } from '../../session/session';
import { getLogoPath } from './logo-cache';

/** Returns the new `logo_url`. */
async function sendLogo({ api }: Session, files: Files, path: FilePath): Promise<string> {
  const body = await runTransfer(api, '/company/logo', { path }, (options) =>
    files.upload({ ...options, contentType: 'image/png' }),
  );
  return logoResponseSchema.parse(body).logo_url;
}

/** Consumes the PNG at `path`: it becomes the phone's copy of the logo, or is deleted. */
export async function uploadLogo(session: Session, files: Files, path: FilePath): Promise<void> {
  try {
    await files.move(path, getLogoPath(await sendLogo(session, files, path)));
  } finally {
    await files.delete(path);
  }
  await session.sync.syncNow();
}

export function removeLogo(session: Session): Promise<void> {
  return requestThenSync(session, { method: 'DELETE', path: '/company/logo' });
}
