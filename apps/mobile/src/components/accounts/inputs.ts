import type { TextInputProps } from 'react-native';
import { z } from 'zod';

// Keyboards and autofill hints, so that a phone's password manager recognises each field.
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;
export const NEW_PASSWORD_INPUT = {
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies TextInputProps;
export const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } satisfies TextInputProps;

/** A text field that may be left empty, and otherwise follows `rule`. */
export function blankOr(rule: z.ZodString): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform((text) => text || undefined)
    .pipe(rule.optional());
}
