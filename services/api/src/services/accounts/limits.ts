import type { Limit } from '../rateLimits';

const MINUTE = 60;
const HOUR = 3600;

export const ACCOUNT_LIMITS = {
  /** For each e-mail address; the right password clears it, as does a sign-in link. */
  password: {
    name: 'password',
    tries: 10,
    seconds: 15 * MINUTE,
    message: 'Too many wrong passwords.',
  },
  /** Apart from `password`, so that a stranger's guesses cannot lock a signed-in parent out. */
  recheck: {
    name: 'recheck',
    tries: 10,
    seconds: 15 * MINUTE,
    message: 'Too many wrong passwords.',
  },
  link: { name: 'link', tries: 10, seconds: HOUR, message: 'Too many links have been asked for.' },
  codeMail: {
    name: 'code-mail',
    tries: 5,
    seconds: HOUR,
    message: 'Too many codes have been sent.',
  },
  codeGuess: { name: 'code-guess', tries: 10, seconds: HOUR, message: 'Too many wrong codes.' },
  networkSignIn: { name: 'network-sign-in', tries: 300, seconds: 15 * MINUTE },
  networkFamily: { name: 'network-family', tries: 120, seconds: HOUR },
} satisfies Record<string, Limit>;
