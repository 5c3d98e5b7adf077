import { NO_EVIDENCE_CONFIDENCE } from '@homeed/shared/records/moment';
import { withoutCommands } from '../narrative/commands';
import { LIKELY_CONFIDENCE } from '../narrative/link';
import { narrate } from '../narrative/narrate';
import { recordsNothingDone } from '../narrative/stance';
import type { SortedTag, Sorter } from '../sorting/types';
import type { WriteUpInput, WriteUpReply } from './types';

/** A tag that rests on a calendar item or a plan is never among the sure ones. */
const PLAN_CONFIDENCE = 0.7;

type Tags = [SortedTag, ...SortedTag[]];

/** The tags, and the calendar title only if it bears on them. */
async function sortMoment(
  sorter: Sorter,
  input: WriteUpInput,
): Promise<{ tags: Tags; activity: string }> {
  const firstNames = input.children.map(({ firstName }) => firstName);
  const sort = (...texts: string[]): Promise<Tags> =>
    sorter.sort({
      text: texts.filter(Boolean).join('\n'),
      firstNames,
      corrections: input.corrections,
    }) as Promise<Tags>;

  const words = [input.note, input.transcript, input.photoText];
  const tags = await sort(...words);
  if (!input.activity) return { tags, activity: '' };

  const planned = await sort(input.activity);
  if (planned[0].confidence <= NO_EVIDENCE_CONFIDENCE) return { tags, activity: '' };
  const agrees = planned[0].subject === tags[0].subject;
  if (
    tags[0].confidence >= LIKELY_CONFIDENCE ||
    (!agrees && tags[0].confidence > NO_EVIDENCE_CONFIDENCE)
  ) {
    return { tags, activity: agrees ? input.activity : '' };
  }
  const [top] = planned;
  const confidence = Math.min(top.confidence, PLAN_CONFIDENCE);
  return { tags: [{ ...top, confidence }], activity: input.activity };
}

export async function writeUpWith(sorter: Sorter, given: WriteUpInput): Promise<WriteUpReply> {
  const input = {
    ...given,
    note: withoutCommands(given.note),
    transcript: withoutCommands(given.transcript),
    photoText: withoutCommands(given.photoText),
  };
  const { tags: sorted, activity } = await sortMoment(sorter, input);
  const chosen = input.chosenSubjects.map((subject): SortedTag => {
    const found = sorted.find(
      (tag) => tag.subject === subject && tag.confidence >= LIKELY_CONFIDENCE,
    );
    return { topicId: null, ...found, subject, confidence: 1 };
  });
  const ceiling = recordsNothingDone(input) ? PLAN_CONFIDENCE : 1;
  const guessed = sorted.map((tag) => ({ ...tag, confidence: Math.min(tag.confidence, ceiling) }));
  const tags = (chosen.length > 0 ? chosen : guessed) as Tags;
  return {
    ...narrate({ ...input, activity }, tags),
    subjects: tags.map(({ topicId: _, ...tag }) => tag),
  };
}
