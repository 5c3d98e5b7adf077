/** The pictures that a child can choose from; the app draws them. */
export const AVATARS = [
  'fox',
  'owl',
  'bear',
  'cat',
  'frog',
  'panda',
  'rabbit',
  'penguin',
  'lion',
  'pig',
] as const;
export type AvatarName = (typeof AVATARS)[number];
