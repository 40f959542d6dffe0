import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 200 };

/** A Chinese keyboard types full-width letters and ＠, which NFKC turns into the plain ones. */
const emailSchema = z.string().max(254).normalize('NFKC').trim().toLowerCase().check(z.email());

export const passwordSchema = z.object({
  password: z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max),
});

export const credentialsSchema = passwordSchema.extend({ email: emailSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().max(100) });

export const sessionSchema = refreshSchema.extend({
  accessToken: z.string(),
  account: z.object({ id: z.string(), email: z.string() }),
});
export type Session = z.infer<typeof sessionSchema>;
export type Account = Session['account'];
