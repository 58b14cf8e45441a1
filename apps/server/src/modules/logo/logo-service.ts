/** Each logo has a key of its own, so a changed `logo_url` tells a phone that its copy is stale. */
import { randomUUID } from 'node:crypto';
import { getLogoContentType, LOGO_MAX_SIZE_PX } from '@drying/protocol/logo';
import { getCompanyMediaPrefix } from '../../adapters/media-storage';
import type { ServerContext } from '../../context';
import { CompanyRepository } from '../../database/company-repository';
import { HttpError } from '../../http/http-error';
import { encodeImage, validateImage } from '../../media/image-validation';
import { requireAdmin, runMemberTransaction, type Member } from '../accounts/authentication';

export interface Logo {
  content: Buffer;
  contentType: string;
}

/** Returns the key that the company had before. */
function setLogoKey(
  context: ServerContext,
  member: Member,
  key: string | null,
): Promise<string | null> {
  return runMemberTransaction(context, member, async (transaction, account) => {
    requireAdmin(account);
    const company = await transaction.requireRow('companies', member.companyId);
    await transaction.update('companies', [{ id: company.id, logo_url: key }]);
    return company.logo_url;
  });
}

/** Returns the new `logo_url`. */
export async function replaceLogo(
  context: ServerContext,
  member: Member,
  content: Buffer,
): Promise<string> {
  const { mediaStorage } = context;
  const format = await validateImage(content);
  const key = `${getCompanyMediaPrefix(member.companyId)}/logo-${randomUUID()}.${format}`;
  await mediaStorage.write(
    key,
    await encodeImage(content, { format, maxSizePx: LOGO_MAX_SIZE_PX }),
  );

  const previousKey = await setLogoKey(context, member, key).catch(async (error: unknown) => {
    await mediaStorage.delete(key);
    throw error;
  });
  if (previousKey !== null) await mediaStorage.delete(previousKey);
  return key;
}

export async function removeLogo(context: ServerContext, member: Member): Promise<void> {
  const previousKey = await setLogoKey(context, member, null);
  if (previousKey !== null) await context.mediaStorage.delete(previousKey);
}

export async function readLogo(context: ServerContext, companyId: string): Promise<Logo> {
  const repository = new CompanyRepository(context.database, companyId);
  const { logo_url: key } = await repository.requireRow('companies', companyId);
  const content = key === null ? null : await context.mediaStorage.read(key);
  if (key === null || content === null) throw new HttpError('not_found', 'the company has no logo');
  return { content, contentType: getLogoContentType(key) };
}
