import { randomUUID } from 'node:crypto';
import {
  childLogin,
  draftLesson,
  finishLesson,
  listOwnLessons,
  startLesson,
} from '@homeed/shared/api/lessons';
import { nextAdaptiveScore, suggestedLevel } from '@homeed/shared/lessons/adaptive';
import { assignLesson, STEPS } from './support/lessons';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function familyWithPin() {
  const family = await server.createFamily();
  await family.api.request('PUT', `/children/${family.child.id}`, { pin: '1234' });
  return {
    ...family,
    tryPin: (pin: string) =>
      family.api.try(childLogin, { body: { childId: family.child.id, pin } }),
  };
}

it('compares only five PINs sent at once, then locks for five minutes', async () => {
  const { tryPin, child } = await familyWithPin();
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, index) => tryPin(`90${10 + index}`)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(5).fill(401),
    ...Array(7).fill(429),
  ]);
  const locked = await tryPin('1234');
  expect([locked.status, locked.body.error.message]).toEqual([
    429,
    'Too many wrong tries. Locked for 5 minutes.',
  ]);

  await server.db.child.update({
    where: { id: child.id },
    data: { pinLockedUntil: new Date(Date.now() - 1) },
  });
  expect((await tryPin('0000')).body.error.retryAfterSeconds).toBeUndefined();
  expect((await tryPin('1234')).status).toBe(200);
});

it('starts the count again after a right PIN, even on the fifth try', async () => {
  const { tryPin } = await familyWithPin();
  const statuses: number[] = [];
  for (const pin of ['0000', '0000', '0000', '0000', '1234', '0000', '1234'])
    statuses.push((await tryPin(pin)).status);
  expect(statuses).toEqual([401, 401, 401, 401, 200, 401, 200]);
});

it('shows a child only their own assigned lessons, and counts an attempt once', async () => {
  const family = await familyWithPin();
  const sibling = (
    await family.api.request('PUT', `/children/${randomUUID()}`, {
      name: 'Ben',
      dateOfBirth: '2020-01-01',
      readingLevel: 'early',
    })
  ).body;
  const [{ id }, draft, theirs] = [
    await assignLesson(family),
    await assignLesson(family, { state: 'draft' }),
    await assignLesson({ ...family, child: sibling }),
  ];
  const child = server.as((await family.tryPin('1234')).body.token);
  expect((await child.call(listOwnLessons)).lessons.map((lesson) => lesson.id)).toEqual([id]);
  for (const other of [draft, theirs])
    expect((await child.try(startLesson, { params: { id: other.id } })).status).toBe(404);

  const body = {
    attemptId: randomUUID(),
    startedAt: new Date().toISOString(),
    responses: [[], ['snail'], ['kitten', 'puppy'], ['ant', 'hen', 'cow']],
  };
  const attempt = await child.call(finishLesson, { params: { id }, body });
  expect(attempt).toMatchObject({ scorePct: 67, stars: 2, scoreAfter: 69 });
  expect(await child.call(finishLesson, { params: { id }, body })).toEqual(attempt);
  expect((await family.api.request('GET', `/children/${family.child.id}`)).body).toMatchObject({
    adaptiveScore: 69,
    readingLevel: family.child.readingLevel,
  });
  expect(
    (await family.api.request('PUT', `/lessons/${id}`, { state: 'assigned' })).body,
  ).toMatchObject({ state: 'completed', completedAt: expect.any(String) });
});

it('will not assign a step whose answer does not fit, but keeps it as a draft', async () => {
  const family = await server.createFamily();
  const steps = STEPS.with(1, { ...STEPS[1], answer: ['toad'] });
  expect((await assignLesson(family, { steps })).reply.body.error.message).toBe(
    'Step 2: Mark one option as the right answer.',
  );
  expect((await assignLesson(family, { steps, state: 'draft' })).reply.status).toBeLessThan(300);
});

it('drafts through the privacy gate, and not for a lapsed family', async () => {
  const family = await server.createFamily({ child: { name: 'Ada Lovelace' } });
  const body = {
    childId: family.child.id,
    topic: 'adding, for Ada Lovelace',
    subject: 'maths',
    level: 'early',
  };
  expect(await family.api.call(draftLesson, { body })).toMatchObject({
    title: 'Adding, for Ada',
    isOutline: false,
  });
  await server.lapse(family);
  expect((await family.api.try(draftLesson, { body })).status).toBe(402);
});

it('suggests a level after three strong scores or one under 40, and never off the ends', () => {
  expect([nextAdaptiveScore(70, 100), nextAdaptiveScore(85, 0), nextAdaptiveScore(45, 0)]).toEqual([
    79, 60, 32,
  ]);
  const suggest = (readingLevel, scores: number[], adaptiveScore = scores[0]) =>
    suggestedLevel({ readingLevel, adaptiveScore }, scores);
  expect([suggest('early', [93, 90, 85]), suggest('early', [39])]).toEqual([
    'developing',
    'pre_reader',
  ]);
  expect([
    suggest('early', [90, 85, 79]),
    suggest('early', [93, 90, 85], 70),
    suggest('early', [40]),
    suggest('gcse', [99, 99, 99]),
    suggest('pre_reader', [10]),
  ]).toEqual(Array(5).fill(undefined));
});
