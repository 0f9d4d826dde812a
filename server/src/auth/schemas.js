import { z } from 'zod';
import { accountSchema } from '../account/schemas.js';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());
const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/);
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });

export const codeSignInSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'CodeSignIn' });

export const passwordSignInSchema = z
  .object({ email: emailSchema, password: passwordSchema.min(1) })
  .meta({ id: 'PasswordSignIn' });

export const passwordChangeSchema = z
  .object({
    password: passwordSchema.min(MIN_PASSWORD_LENGTH),
    currentPassword: passwordSchema.min(1).optional(),
    code: codeSchema.optional(),
  })
  .meta({ id: 'PasswordChange' });

export const sessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });
