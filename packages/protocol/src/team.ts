/** The bodies of the `/team` routes. */
import { ROLES } from '@drying/domain/vocabulary';
import { z } from 'zod';

/** `PUT /team/members/:id/role` */
export const changeRoleRequestSchema = z.object({
  role: z.enum(ROLES, `must be one of ${ROLES.join(', ')}`),
});

/** `POST /team/invite-code` */
export interface InviteCodeResponse {
  invite_code: string;
}
