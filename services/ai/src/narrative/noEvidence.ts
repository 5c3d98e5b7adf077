import type { WriteUpInput } from '../writeUp/types';
import type { Variety } from './variety';

/** The account of a moment that came with no usable words. */
export function wordlessAccount(input: WriteUpInput, names: string): string {
  if (input.kind === 'photo') return `A photo was saved for ${names}.`;
  if (input.kind === 'voice' && !input.transcript) {
    return `A recording was saved for ${names}, but no speech was heard in it.`;
  }
  return `An entry was saved for ${names}, with no description of an activity.`;
}

/** Sentences that claim nothing, for a moment that points to no subject. */
export function noEvidenceSentences(variety: Variety): string[] {
  return [
    [
      'There is not enough here to say which subject, if any, it belongs to.',
      'Nothing in this entry points clearly to a subject, so none is claimed.',
      'On its own, this does not show which subject it might relate to.',
      'No subject could be told from this entry as it stands.',
    ],
    [
      'It is kept in the diary as it was logged, and nothing has been added to it.',
      'It stays in the diary with its date and time, and no conclusion is drawn from it.',
      'The entry has been kept as a plain record, without any link to the curriculum.',
    ],
    [
      'A line about what happened would allow a fuller account to be written.',
      'A few more words on what took place would make a fuller account possible.',
      'With a short description of the activity, more could be said about it.',
    ],
    ['A parent can also choose its subject.'],
  ].map((wordings) => variety.pick(wordings));
}
