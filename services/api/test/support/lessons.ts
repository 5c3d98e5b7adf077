import { randomUUID } from 'node:crypto';
import type { TestFamily } from './client';

export const STEPS = [
  { text: 'Frogs begin as eggs.', activityType: 'none', options: [], answer: [] },
  { text: 'Which one hops?', activityType: 'choice', options: ['frog', 'snail'], answer: ['frog'] },
  {
    text: 'Match the young.',
    activityType: 'match',
    options: ['cat', 'dog'],
    answer: ['kitten', 'puppy'],
  },
  {
    text: 'Smallest first.',
    activityType: 'order',
    options: ['ant', 'hen', 'cow'],
    answer: ['ant', 'hen', 'cow'],
  },
];

export async function assignLesson({ api, child }: Pick<TestFamily, 'api' | 'child'>, fields = {}) {
  const id = randomUUID();
  const lesson = {
    childId: child.id,
    title: 'Animals',
    subject: 'science',
    level: 'early',
    steps: STEPS,
    state: 'assigned',
    ...fields,
  };
  return { id, reply: await api.request('PUT', `/lessons/${id}`, lesson) };
}
