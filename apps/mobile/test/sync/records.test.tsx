import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Database } from '@/db/database';
import { migrate } from '@/db/migrations';
import { useChildren } from '@/hooks/queries/family';
import { usePagedRecords } from '@/hooks/queries/records';
import type { Session } from '@/session/session';
import { SessionProvider } from '@/session/SessionProvider';
import { openConnection } from '../support/fakeDevice';
import { createTestSession, sampleMoment } from '../support/testSession';

let session: Session;
beforeEach(
  async () => void (session = await createTestSession({ children: [{}, { name: 'Byron' }] })),
);
afterEach(() => session.close());

const childId = (index: number) => session.roster.getState().children[index]!.id;
const wrapper = ({ children }: { children: ReactNode }) => (
  <SessionProvider session={session}>{children}</SessionProvider>
);

test('lists filter by UK day, child, subject, state and words', async () => {
  const plain = { narrative: null };
  await session.records.accept(
    'moments',
    sampleMoment(session, { ...plain, text: 'Café 100%', capturedAt: '2026-06-30T22:59:00.000Z' }),
    sampleMoment(session, {
      ...plain,
      text: 'Ada’s pond',
      capturedAt: '2026-06-30T23:00:00.000Z',
      childIds: [childId(0), childId(1)],
      subjects: [{ subject: 'science', confidence: 1 }],
      approved: true,
    }),
  );
  const texts = async (query: object) =>
    (await session.records.list('moments', query)).map(({ text }) => text);
  expect(await texts({})).toEqual(['Ada’s pond', 'Café 100%']);
  for (const query of [
    { to: '2026-06-30' },
    { search: 'CAFE' },
    { search: '%' },
    { where: { approved: false } },
  ]) {
    expect(await texts(query)).toEqual(['Café 100%']);
  }
  for (const query of [
    { from: '2026-07-01' },
    { childId: childId(1) },
    { subject: 'science' },
    { search: "pond ada's" },
  ]) {
    expect(await texts(query)).toEqual(['Ada’s pond']);
  }
  expect(await texts({ where: { aiState: [] } })).toEqual([]);
  expect(
    await session.records.listFields('moments', ['approved', 'childIds'], { limit: 1 }),
  ).toEqual([{ approved: true, childIds: [childId(0), childId(1)] }]);
});

test('a bulk save with one bad record stores and queues none of them', async () => {
  const saves = [{ fields: { title: 'Shop' } }, { fields: { title: ' ' } }];
  await expect(session.records.saveMany('tasks', saves)).rejects.toThrow('The task is needed.');
  expect(await session.records.count('tasks')).toBe(0);
  await session.sync.refreshStatus();
  expect(session.sync.status.getState().unsent).toBe(0);
});

test('hooks page, and show a save', async () => {
  await session.records.saveMany(
    'tasks',
    ['b', 'C', 'd'].map((title) => ({ fields: { title } })),
  );
  const { result } = renderHook(
    () => ({ tasks: usePagedRecords('tasks', {}, 2), children: useChildren() }),
    { wrapper },
  );
  const titles = () => result.current.tasks.data?.map(({ title }) => title).join('');
  await waitFor(() => expect(titles()).toBe('bC'));
  await act(() => result.current.tasks.fetchNextPage());
  await act(() => session.records.create('tasks', { title: 'a' }));
  await waitFor(() => expect(titles()).toBe('abCd'));
  await act(() => session.records.update('children', childId(1), { name: 'Ralph' }));
  expect(result.current.children[1]!.name).toBe('Ralph');
});

test('a database from a newer app is refused, not altered', async () => {
  const db = new Database(await openConnection('newer'));
  await db.run('PRAGMA user_version = 99');
  await expect(migrate(db)).rejects.toThrow('newer version');
});
