/** The bodies of the `/team` routes. */
import { ROLES } from '@drying/domain/vocabulary';
import { z } from 'zod';
import type { Row } from './tables';

/** `PUT /team/members/:id/role` */
export const changeRoleRequestSchema = z.object({
  role: z.enum(ROLES, `must be one of ${ROLES.join(', ')}`),
});
export type ChangeRoleRequest = z.infer<typeof changeRoleRequestSchema>;

/** The response to a role change, a removal and a restore. */
export interface MemberResponse {
  user: Row<'users'>;
}

/** `POST /team/invite-code` */
export interface InviteCodeResponse {
  invite_code: string;
}
