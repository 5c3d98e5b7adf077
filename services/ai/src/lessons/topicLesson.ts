import type { Dice } from '@homeed/shared/lessons/dice';
import type { LessonStep } from '@homeed/shared/records/lesson';
import type { Subject } from '@homeed/shared/subjects';
import { stemmer } from 'stemmer';
import { topicsOf, type Topic } from '../topics/topicMap';
import { matching, ordering, say } from './activities';

const SMALL_WORDS = new Set(['the', 'a', 'an', 'and', 'of', 'in', 'to', 'about', 'how', 'our']);

function stemsOf(text: string): string[] {
  return (text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [])
    .filter((word) => !SMALL_WORDS.has(word))
    .map((word) => stemmer(word));
}

/** A topic whose name, or else whose facts, hold all the words asked for. */
export function findTopic(subject: Subject, asked: string): Topic | undefined {
  const stems = stemsOf(asked);
  if (stems.length === 0) return undefined;
  const topics = topicsOf(subject).filter(({ pairs, order }) => pairs ?? order);
  const holdsAll = (text: string): boolean => stems.every((stem) => stemsOf(text).includes(stem));
  return (
    topics.find(({ id, name }) => holdsAll(`${id} ${name}`)) ??
    topics.find(({ pairs, order }) =>
      holdsAll([pairs?.prompt, order?.prompt, order?.items].join(' ')),
    )
  );
}

/** Every fact is the topic map's. Each is told before it is asked. */
export function topicSteps(dice: Dice, { name, pairs, order }: Topic, rank: number): LessonStep[] {
  const facts = dice.some(pairs?.items ?? [], rank < 2 ? 3 : 5);
  return [
    say(`This lesson is about ${name}. What do you know about that already?`),
    ...(pairs
      ? [
          say(`Listen to what goes together. ${facts.map((fact) => fact.join(': ')).join('. ')}.`),
          matching(pairs.prompt, facts),
        ]
      : []),
    ...(order
      ? [
          say(`Listen to the order. ${order.items.join(', then ')}.`),
          ordering(order.prompt, order.items),
        ]
      : []),
    say('Now tell a grown-up one thing that you found out.'),
  ];
}
