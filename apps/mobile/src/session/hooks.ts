import type { Row } from '@drying/protocol/tables';
import { useContext } from 'react';
import { useRow } from '../database/hooks/use-rows';
import { AuthContext, useSession, type Auth } from './session-context';

export { useSession };

export function useAuth(): Auth {
  const auth = useContext(AuthContext);
  if (auth === null) throw new Error('useAuth must be called inside SessionProvider');
  return auth;
}

export function useCurrentUser(): Row<'users'> {
  const { user } = useSession();
  return useRow('users', user.id) ?? user;
}

export function useCompany(): Row<'companies'> {
  const { company } = useSession();
  return useRow('companies', company.id) ?? company;
}
