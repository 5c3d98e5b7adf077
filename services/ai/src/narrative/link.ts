import type { SortedTag } from '../sorting/types';
import { topicsOf, type Topic } from '../topics/topicMap';
import { placeTopic, SUBJECT_WORDS, type Placement } from './curriculum';
import type { Variety } from './variety';
import { capitalise, listOf } from './words';

/** Below this, a subject is offered as a possibility and no topic is named. */
export const LIKELY_CONFIDENCE = 0.55;

function generalTopic({ subject }: SortedTag): Topic {
  return topicsOf(subject).find(({ id }) => id === 'general')!;
}

function topicOf(tag: SortedTag): Topic | undefined {
  if (tag.topicId === 'general' || !tag.why?.length || tag.confidence < LIKELY_CONFIDENCE) return;
  return topicsOf(tag.subject).find(({ id }) => id === tag.topicId);
}

function topicWordings(topic: string, subject: string, place: Placement): string[] {
  if (place.kind === 'earlyYears') {
    return [
      `This links to ${topic}, which in the early years comes under ${place.area}.`,
      `At this age, work on ${topic} falls within ${place.area}.`,
      `The link is with ${topic}, part of ${place.area} for under-fives.`,
      `Before Key Stage 1, ${place.area} takes in ${topic}.`,
    ];
  }
  const where = place.kind === 'keyStage' ? `${place.stage} ${subject}` : subject;
  const at = place.kind === 'keyStage' ? `${subject} at ${place.stage}` : subject;
  return [
    `This links to ${topic} in ${where}.`,
    `In ${where}, this comes under ${topic}.`,
    `It relates to ${topic}, within ${at}.`,
    `The link is with ${topic}, part of ${where}.`,
    `Within ${at}, the nearest topic is ${topic}.`,
    `This ties in with work on ${topic} in ${at}.`,
    `${capitalise(at)} takes in ${topic}, which is where this fits.`,
    `That connects with ${topic}, an area of ${where}.`,
    `For ${at}, it belongs with ${topic}.`,
    `It touches on ${topic}, which ${where} covers.`,
    `As ${where}, this falls under ${topic}.`,
    `The related topic in ${at} is ${topic}.`,
  ];
}

function subjectWordings(subject: string, place: Placement): string[] {
  if (place.kind === 'earlyYears') {
    return [
      `In the early years, this comes under ${place.area}.`,
      `At this age it falls within ${place.area}.`,
      `The early years link is with ${place.area}.`,
    ];
  }
  const where = place.kind === 'keyStage' ? `${place.stage} ${subject}` : subject;
  const at = place.kind === 'keyStage' ? `${subject} at ${place.stage}` : subject;
  return [
    `This links to ${at}.`,
    `It comes under ${where}.`,
    `The subject it relates to is ${at}.`,
    `This ties in with ${where}.`,
    `It is recorded under ${at}.`,
    `That falls within ${where}.`,
  ];
}

export interface LinkSentences {
  /** Where the moment sits in the curriculum. */
  placing: string;
  /** The second and third subjects; empty if there are none. */
  otherSubjects: string;
  /** What the topic involves, the most fitting first. */
  background: string[];
}

function sharedWords(sentence: string, account: string): number {
  const stems = new Set(account.toLowerCase().match(/\b[a-z]{5}/g));
  return (sentence.toLowerCase().match(/\b[a-z]{5}/g) ?? []).filter((stem) => stems.has(stem))
    .length;
}

/** Sentences about the topic and never about the child. With no `ages`, no stage is named. */
export function linkSentences(
  [top, ...others]: [SortedTag, ...SortedTag[]],
  account: string,
  ages: number[],
  variety: Variety,
): LinkSentences {
  const subject = SUBJECT_WORDS[top.subject];
  const topic = topicOf(top);
  const general = generalTopic(top);
  const place = placeTopic(topic ?? general, ages);
  const unsure = [
    `This may link to ${subject}.`,
    `The closest subject seems to be ${subject}.`,
    `It could come under ${subject}.`,
    `There is a possible link with ${subject}.`,
  ];
  const sure = topic ? topicWordings(topic.name, subject, place) : subjectWordings(subject, place);

  const also = listOf(others.map((tag) => SUBJECT_WORDS[tag.subject]));
  const fitting = variety
    .rotate(topic?.involves ?? [])
    .sort((a, b) => sharedWords(b, account) - sharedWords(a, account));
  return {
    placing: variety.pick(top.confidence < LIKELY_CONFIDENCE ? unsure : sure),
    otherSubjects:
      also &&
      variety.pick([
        `It also touches on ${also}.`,
        `There is a link with ${also} too.`,
        `It relates to ${also} as well.`,
      ]),
    background: [...fitting, ...variety.rotate(general.involves)],
  };
}
