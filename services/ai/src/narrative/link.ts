import { readFileSync } from 'node:fs';
import { subjectSchema, type Subject } from '@homeed/shared/subjects';
import { parse } from 'yaml';
import { z } from 'zod';
import { lazily } from '../lazily';
import type { SortedTag } from '../sorting/types';
import { topicsOf, type Topic } from '../topics/topicMap';
import { placeTopic, SUBJECT_WORDS, type Placement } from './curriculum';
import type { Variety } from './variety';
import { listOf } from './words';

/** Below this, a subject is offered as a possibility and no topic is named. */
export const LIKELY_CONFIDENCE = 0.55;

const subjectSentences = lazily(() =>
  z
    .record(subjectSchema, z.array(z.string()))
    .parse(parse(readFileSync(new URL('../../data/words/subjects.yaml', import.meta.url), 'utf8'))),
);

/** Sentences on a whole subject, for a note that does not show its topic. */
function aboutSubject(subject: Subject): string[] {
  const general = topicsOf(subject).find(({ id }) => id === 'general');
  return [...(general?.involves ?? []), ...subjectSentences()[subject]];
}

/** The sorter's topic, or else the only one that its words of evidence name outright. */
function topicOf({ subject, topicId, why = [] }: SortedTag): Topic | undefined {
  const topics = topicsOf(subject);
  if (topicId) return topics.find(({ id }) => id === topicId);
  const singular = (term: string): string => term.toLowerCase().replace(/s$/, '');
  const reasons = new Set(why.map(singular));
  const named = topics.filter(
    ({ id, terms }) => id !== 'general' && terms.some((term) => reasons.has(singular(term))),
  );
  return named.length === 1 ? named[0] : undefined;
}

function topicWordings(topic: string, [where, at]: Placement): string[] {
  return [
    `This links to ${topic} in ${where}.`,
    `In ${where}, this comes under ${topic}.`,
    `It relates to ${topic}, within ${at}.`,
    `The link is with ${topic}, part of ${where}.`,
    `Within ${at}, the nearest topic is ${topic}.`,
    `This ties in with ${topic} in ${where}.`,
    `This sits under ${topic} in ${where}.`,
    `That connects with ${topic}, an area of ${where}.`,
    `The topic here is ${topic}, in ${where}.`,
    `It touches on ${topic}, a topic in ${where}.`,
    `This falls under ${topic} in ${where}.`,
    `The related topic is ${topic}, in ${where}.`,
  ];
}

/** With no topic there is no telling its level, so no stage is named. */
function subjectWordings(subject: string, isLikely: boolean): string[] {
  return isLikely
    ? [
        `This links to ${subject}.`,
        `It comes under ${subject}.`,
        `It relates to ${subject}.`,
        `The link is with ${subject}.`,
        `This connects with ${subject}.`,
        `The subject here is ${subject}.`,
        `This ties in with ${subject}.`,
        `It is recorded under ${subject}.`,
        `That falls within ${subject}.`,
      ]
    : [
        `This may link to ${subject}.`,
        `It seems closest to ${subject}.`,
        `It could come under ${subject}.`,
        `One possible link is ${subject}.`,
      ];
}

/** A plan, or a lesson that did not happen, must not read as work done. */
function undoneWordings(area: string): string[] {
  return [
    `This is not a record of work done, but the work would come under ${area}.`,
    `No finished work is claimed here. The intended subject is ${area}.`,
    `The work in mind belongs to ${area}, and is not recorded as done.`,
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
  isUndone: boolean,
  variety: Variety,
): LinkSentences {
  const isLikely = top.confidence >= LIKELY_CONFIDENCE;
  const topic = isLikely ? topicOf(top) : undefined;
  const wordings = topic
    ? topicWordings(topic.name, placeTopic(topic, ages))
    : subjectWordings(SUBJECT_WORDS[top.subject], isLikely);

  const also = listOf((isUndone ? [] : others).map((tag) => SUBJECT_WORDS[tag.subject]));
  const byFit = (sentences: string[]): string[] =>
    variety.shuffle(sentences).sort((a, b) => sharedWords(b, account) - sharedWords(a, account));
  return {
    placing: variety.pick(isUndone ? undoneWordings(SUBJECT_WORDS[top.subject]) : wordings),
    otherSubjects:
      also &&
      variety.pick([
        `It also touches on ${also}.`,
        `There is a link with ${also} too.`,
        `It relates to ${also} as well.`,
      ]),
    background: [...byFit(topic?.involves ?? []), ...variety.shuffle(aboutSubject(top.subject))],
  };
}
