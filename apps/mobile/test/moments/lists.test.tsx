import { act, screen, waitFor } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { DiaryScreen } from '@/screens/DiaryScreen';
import { ReviewScreen } from '@/screens/ReviewScreen';
import { SubjectsScreen } from '@/screens/SubjectsScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import { renderScreen } from '../support/render';
import { sampleMoment } from '../support/testSession';
import { daysAgo, familyWith, NO_EVIDENCE, SIBLINGS, tap, type } from './helpers';

const saying = (narrative: string) => ({ narrative, accountLength: null, text: narrative });
const about = (subject: 'music' | 'science', confidence = 0.9) => ({
  subjects: [{ subject, confidence }],
});

test('Today shows the chosen child’s moments from today, and what waits for review', async () => {
  const { session, childIds } = await familyWith(
    [
      saying('Now.'),
      { ...saying('Earlier.'), capturedAt: daysAgo(2) },
      { aiState: 'pending', narrative: null },
    ],
    SIBLINGS,
  );
  const { currentRoute } = await renderScreen(TodayScreen, { session, routes: ['Review'] });
  await screen.findByText('Now.');
  expect(screen.queryByText('Earlier.')).toBeNull();
  await tap('Tom', 'radio');
  await screen.findByText('Log your first moment');
  await act(() =>
    session.records.accept(
      'moments',
      sampleMoment(session, { ...saying('His.'), childIds: [childIds[1]!] }),
    ),
  );
  await screen.findByText('His.');
  await tap(/3 moments to review/);
  expect(currentRoute()?.name).toBe('Review');
});

describe('the diary', () => {
  const shows = (...texts: string[]) =>
    waitFor(() =>
      expect(screen.queryAllByText(/^[A-Z].*\.$/).map((text) => text.props.children)).toEqual(
        texts,
      ),
    );

  test('is by UK day, and narrows by search, subject, child and dates', async () => {
    const { session, childIds } = await familyWith(
      [
        { ...saying('Crêpes.'), capturedAt: '2024-07-01T23:30:00.000Z' },
        { ...saying('Piano.'), ...about('music'), capturedAt: '2024-03-05T10:00:00.000Z' },
      ],
      SIBLINGS,
    );
    await session.records.accept(
      'moments',
      sampleMoment(session, { ...saying('Newts.'), childIds: [childIds[1]!] }),
    );
    await renderScreen(DiaryScreen, { session });
    await shows('Newts.', 'Crêpes.', 'Piano.');
    expect(screen.getByText('Tuesday 2 July 2024')).toBeOnTheScreen();

    await type('Search the diary', 'CREPES');
    await shows('Crêpes.');
    await tap('Subject');
    await tap('Music', 'radio');
    await tap('Clear filters');
    await tap('Child');
    await tap('Ada', 'radio');
    await shows('Crêpes.', 'Piano.');

    await tap('Dates');
    await type('From', '5/3/24');
    await type('To', '4/3/24');
    await tap('Show these dates');
    await screen.findByText('The end cannot be before the start.');
    await type('To', '1/7/24');
    await tap('Show these dates');
    await shows('Piano.');
  });

  test('invites a first moment, ignores nonsense in its address, and leads to reports', async () => {
    const { session } = await familyWith();
    const params = { subject: 'alchemy', from: 'soon', childId: 'nobody' };
    const { currentRoute } = await renderScreen(DiaryScreen, {
      session,
      params,
      routes: ['Reports'],
    });
    await screen.findByText('The diary starts with one moment');
    await tap('Reports');
    expect(currentRoute()?.name).toBe('Reports');
  });
});

describe('review', () => {
  test('approves only the confident ones together, and undoes it', async () => {
    const { session, moments } = await familyWith([
      {},
      {},
      about('science', 0.79),
      NO_EVIDENCE,
      { displacedNarrative: 'Theirs.' },
    ]);
    const approved = async () =>
      (await session.records.list('moments', { where: { approved: true } }))
        .map(({ id }) => id)
        .sort();
    await renderScreen(ReviewScreen, { session });
    await tap('Approve all 2 confident');
    await screen.findByText('3 to go');
    expect(await approved()).toEqual([moments[0]!.id, moments[1]!.id].sort());
    await tap('Undo');
    await screen.findByText('5 to go');
    expect(await approved()).toEqual([]);
  });

  test('fixes a tag with one tap, then edits and approves', async () => {
    const { session, stored } = await familyWith([about('music', 0.4)]);
    await renderScreen(ReviewScreen, { session });
    await screen.findByText('Not sure');
    await tap('Maths', 'radio');
    await screen.findByText('Your choice');
    await tap('Edit');
    await type('Write-up', 'Ada weighed flour.');
    await tap('Save and approve');
    await screen.findByText('All caught up');
    expect(await stored()).toMatchObject([
      { subjects: [{ subject: 'maths' }], narrative: 'Ada weighed flour.' },
    ]);
  });

  test('gives many wordless photos one of the family’s usual activities', async () => {
    const photo = (days: number) => ({
      ...NO_EVIDENCE,
      kind: 'photo' as const,
      text: null,
      mediaKey: uuid(),
      capturedAt: daysAgo(days),
    });
    const habit = { text: 'Woodies', approved: true, capturedAt: daysAgo(9) };
    const { session, stored } = await familyWith([photo(1), photo(2), photo(3), habit, habit]);
    await renderScreen(ReviewScreen, { session });
    await tap(/^Photo from/, 'checkbox');
    await tap('Woodies');
    await screen.findByText('Added “Woodies” to 2 photos');
    expect((await stored()).slice(0, 3)).toMatchObject([
      { text: 'Woodies', aiState: 'pending' },
      { text: 'Woodies', aiState: 'pending' },
      { text: null, aiState: 'done' },
    ]);
  });
});

test('the subjects chart is per child and period, and shows what has gone quiet', async () => {
  const { session, childIds } = await familyWith(
    [{}, {}, { ...about('music'), capturedAt: daysAgo(40) }, NO_EVIDENCE],
    SIBLINGS,
  );
  await renderScreen(SubjectsScreen, { session, params: { childId: childIds[0] } });
  await screen.findByText('3 moments');
  await tap('4 weeks', 'tab');
  await screen.findByText('2 moments');
  expect(screen.getByRole('button', { name: /^Last on/ })).toHaveTextContent(/Music/);
  await tap('Tom', 'radio');
  await screen.findByText('No subjects to show yet');
});
