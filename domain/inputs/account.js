import * as z from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { CODE, MAX_LENGTH, PASSWORD } from '../limits.js';
import { fold } from '../words/fold.js';
import { fault, id, line, oneOf } from './fields.js';

// Letters of any script, but nothing that a mail header reads as a second address or a name.
const ADDRESS = /^[^\s@<>()[\]\\,;:"]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;

export const email = line(MAX_LENGTH.email)
  .min(1)
  .toLowerCase()
  .refine((text) => text.length <= MAX_LENGTH.email && ADDRESS.test(text), fault('bad_email'));

// Keyboards differ in how they compose "é"; normalising lets one password work on all of them.
const password = z.string().normalize().min(1);

const newPassword = password
  .min(PASSWORD.minLength)
  .refine(
    (text) => new TextEncoder().encode(text).length <= PASSWORD.maxBytes,
    fault('password_too_long', { limit: PASSWORD.maxBytes }),
  );

const code = z
  .string()
  .overwrite((text) => fold(text).replace(/[\s-]/g, ''))
  .min(1)
  .refine(
    (text) => text.length === CODE.digits && /^\d+$/.test(text),
    fault('bad_code', { limit: CODE.digits }),
  );

const language = oneOf(LANGUAGES);

export const signUpInput = z.object({
  email,
  password: newPassword,
  language: language.default(DEFAULT_LANGUAGE),
  acceptTerms: z.boolean().refine(Boolean, fault('terms_not_accepted')),
});

export const signInInput = z.object({ email, password });
export const emailInput = z.object({ email });
export const codeInput = z.object({ code });
export const codeSignInInput = z.object({ email, code });
export const passwordResetInput = z.object({ email, code, password: newPassword });
export const passwordInput = z.object({ password });
export const passwordChangeInput = z.object({ password, newPassword });
export const emailChangeInput = z.object({ email, password });
export const accountInput = z.object({ language, activeProfileId: id }).partial();
