import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import { useCompany } from '../../session/hooks';
import { getCachedLogoUrl } from './logo-cache';

/** The company's `logo_url` once this phone has its file, else null. */
export function useCachedLogoUrl(): string | null {
  const { logo_url: logoUrl } = useCompany();
  const query = useDatabaseQuery(['local_values'], getCachedLogoUrl, []);
  return query.status === 'ready' && query.data === logoUrl ? logoUrl : null;
}
