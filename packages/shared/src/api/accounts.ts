import { z } from 'zod';
import { childSchema, familySchema, NATIONS, userSchema } from '../records/family';
import { emailField } from '../records/fields';
import { defineEndpoint } from './endpoint';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
export const SIGN_IN_LINK_MINUTES = 15;
export const CONFIRMATION_CODE_DIGITS = 6;

/** A sign-in link is `<server>/#sign-in=<token>`; on a phone that page offers to open the app. */
export const SIGN_IN_LINK_KEY = 'sign-in';
export const APP_SCHEME = 'homeedrecord';

export const newPasswordField = z
  .string('Choose a password.')
  .min(PASSWORD_LENGTH.min, `A password needs at least ${PASSWORD_LENGTH.min} characters.`)
  .max(PASSWORD_LENGTH.max, `A password can be at most ${PASSWORD_LENGTH.max} characters.`);

const typedPasswordField = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(PASSWORD_LENGTH.max, `A password can be at most ${PASSWORD_LENGTH.max} characters.`);

/** What every way of signing in returns. */
export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
  family: familySchema,
  children: z.array(childSchema),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const createFamily = defineEndpoint({
  method: 'POST',
  path: '/families',
  access: 'public',
  status: 201,
  body: z.object({
    email: emailField,
    password: newPasswordField,
    displayName: userSchema.shape.displayName,
    familyName: familySchema.shape.name,
    nation: z.enum(NATIONS, 'Choose a nation of the UK.').optional(),
    child: z.object(
      {
        name: childSchema.shape.name,
        dateOfBirth: childSchema.shape.dateOfBirth,
        readingLevel: childSchema.shape.readingLevel,
        avatar: childSchema.shape.avatar.optional(),
      },
      'Add your first child.',
    ),
  }),
  response: signedInSchema,
});

export const signIn = defineEndpoint({
  method: 'POST',
  path: '/auth/login',
  access: 'public',
  body: z.object({ email: emailField, password: typedPasswordField }),
  response: signedInSchema,
});

/** Answers alike whether or not the address is known; only a confirmed one is written to. */
export const requestSignInLink = defineEndpoint({
  method: 'POST',
  path: '/auth/link',
  access: 'public',
  status: 202,
  body: z.object({ email: emailField }),
});

/** With `newPassword` it also resets the password, and signs out the parent's other devices. */
export const redeemSignInLink = defineEndpoint({
  method: 'POST',
  path: '/auth/link/redeem',
  access: 'public',
  body: z.object({
    token: z.string('That sign-in link is incomplete.').trim().max(200),
    newPassword: newPasswordField.optional(),
  }),
  response: signedInSchema,
});

export const confirmEmail = defineEndpoint({
  method: 'POST',
  path: '/auth/email/confirm',
  access: 'parent',
  body: z.object({
    code: z
      .string('Enter the code from the e-mail.')
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(
        new RegExp(`^\\d{${CONFIRMATION_CODE_DIGITS}}$`),
        `The code has ${CONFIRMATION_CODE_DIGITS} digits.`,
      ),
  }),
  response: userSchema,
});

export const resendConfirmation = defineEndpoint({
  method: 'POST',
  path: '/auth/email/resend',
  access: 'parent',
  status: 202,
});

/** A wrong password is 403 `wrong_password`, since the session itself is still good. */
export const checkPassword = defineEndpoint({
  method: 'POST',
  path: '/auth/password/check',
  access: 'parent',
  status: 204,
  body: z.object({ password: typedPasswordField }),
});

/** Signs out the parent's other devices. */
export const changePassword = defineEndpoint({
  method: 'POST',
  path: '/auth/password',
  access: 'parent',
  status: 204,
  body: z.object({ password: typedPasswordField, newPassword: newPasswordField }),
});

export const signOut = defineEndpoint({
  method: 'POST',
  path: '/auth/logout',
  access: 'parent',
  status: 204,
});

export const health = defineEndpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});
