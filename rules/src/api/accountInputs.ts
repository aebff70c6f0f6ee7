import * as z from 'zod';

import { LIMITS } from '../limits';
import { linkKind } from '../records';
import { nameField } from './fields';

const email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address has at most 254 characters.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address such as name@example.org.');

const givenPassword = z.string('Enter your password.').min(1, 'Enter your password.').max(1024);

const newPassword = z
  .string('Enter a password.')
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters for the password.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.passwordBytes,
    `A password holds at most ${LIMITS.passwordBytes} bytes; accented letters take two or more.`,
  );

const displayName = nameField('your name');

export const registerInput = z.object({ email, password: newPassword, displayName });
export const loginInput = z.object({ email, password: givenPassword });
export const profileInput = z.object({ displayName });
export const passwordChangeInput = z.object({ currentPassword: givenPassword, password: newPassword });
export const accountDeletionInput = z.object({ password: givenPassword });

export const linkInput = z.object({
  kind: linkKind,
  replaces: z
    .string()
    .max(64)
    .optional()
    .describe('The token to replace. If it is replaced already, its successor is returned unchanged.'),
});

export const pinInput = z.object({
  pin: z
    .string('Enter the four digits of the PIN.')
    .trim()
    .regex(/^\d{4}$/, 'Enter the four digits of the PIN.'),
});
