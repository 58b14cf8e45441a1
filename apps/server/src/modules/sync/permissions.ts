import type { Role } from '@drying/domain/vocabulary';
import { TABLES, type TableName } from '@drying/protocol/tables';
import type { TableDeclaration } from '@drying/protocol/tables/table-declaration';
import { Rejection } from './operation';

export function isAppendOnly(table: TableName): boolean {
  const { permissions }: TableDeclaration = TABLES[table];
  return permissions.update.length === 0;
}

export function requirePermission(
  table: TableName,
  action: keyof TableDeclaration['permissions'],
  role: Role,
): void {
  const { permissions }: TableDeclaration = TABLES[table];
  if (permissions[action].includes(role)) return;
  if (isAppendOnly(table)) {
    throw new Rejection('append_only', `${table} rows cannot be updated or deleted`);
  }
  throw new Rejection('forbidden', `role ${role} may not ${action} ${table} rows`);
}
