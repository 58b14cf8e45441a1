/** The bodies of the `/auth` routes. The phone's forms reuse the field schemas. */
import { z } from 'zod';
import { nameSchema, shortTextSchema } from './fields';
import type { Row } from './tables';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 30;

/** The length of invite codes and sign-in codes. */
export const CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which people confuse. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const emailSchema = shortTextSchema
  .toLowerCase()
  .regex(z.regexes.html5Email, 'must be an email address such as name@example.com');

/** A password that is being checked. The minimum length applies only to a new one. */
const passwordSchema = z
  .string('must be text')
  .min(1, { error: 'must not be empty', abort: true })
  .max(MAX_PASSWORD_LENGTH, `must have at most ${MAX_PASSWORD_LENGTH} characters`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `must have at least ${MIN_PASSWORD_LENGTH} characters`,
);

/** An invite code or a sign-in code. Letter case, spaces and hyphens are ignored. */
const codeSchema = shortTextSchema
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .length(CODE_LENGTH, `must have ${CODE_LENGTH} letters and digits`);

const accountSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const createCompanyRequestSchema = accountSchema.extend({ company_name: nameSchema });
export const joinCompanyRequestSchema = accountSchema.extend({ invite_code: codeSchema });

/** `POST /auth/register` */
export const registerRequestSchema = accountSchema
  .extend({ company_name: nameSchema.optional(), invite_code: codeSchema.optional() })
  .refine(
    (body) => (body.company_name === undefined) !== (body.invite_code === undefined),
    'the body must have exactly one of company_name and invite_code',
  );

/** `POST /auth/login` */
export const loginRequestSchema = z.object({ email: emailSchema, password: passwordSchema });

/** `POST /auth/sign-in-code` */
export const signInCodeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/reset-password` */
export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  new_password: newPasswordSchema,
});

/** `POST /auth/change-password` */
export const changePasswordRequestSchema = z.object({
  current_password: passwordSchema,
  new_password: newPasswordSchema,
});

/** `POST /auth/delete-account` */
export const deleteAccountRequestSchema = z.object({ password: passwordSchema });

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;

export interface SessionResponse {
  token: string;
  user: Row<'users'>;
  company: Row<'companies'>;
}
