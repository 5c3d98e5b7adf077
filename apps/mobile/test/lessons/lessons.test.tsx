import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { LessonScreen } from '@/screens/LessonScreen';
import { requireParentPin, setParentPin } from '@/session/parentPin';
import { LearnLessons } from '@/slots/LearnLessons';
import { renderScreen } from '../support/render';
import { createTestSession } from '../support/testSession';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));

let session: Awaited<ReturnType<typeof createTestSession>>;
afterEach(() => session?.close());
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

async function openDraft(level = 'early') {
  session = await createTestSession();
  const steps: any = [
    {
      text: 'Which one hops?',
      activityType: 'choice',
      options: ['frog', 'snail'],
      answer: ['frog'],
    },
    {
      text: 'Smallest first.',
      activityType: 'order',
      options: ['ant', 'hen'],
      answer: ['ant', 'hen'],
    },
    { text: 'All done.', activityType: 'none', options: [], answer: [] },
  ];
  const childId = session.roster.getState().children[0].id;
  const { id } = await session.records.create('lessons', {
    childId,
    title: 'Animals',
    subject: 'science',
    level: level as any,
    steps,
  });
  await renderScreen(LessonScreen, { session, params: { id } });
  return id;
}

test('a step with no right answer blocks assigning until it is mended; steps can be reordered', async () => {
  const id = await openDraft();
  fireEvent.changeText((await screen.findAllByLabelText('Option 2'))[0], 'frog');
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
  fireEvent.changeText(screen.getAllByLabelText('Option 2')[0], 'worm');
  await press('Move step 1 down');
  await press('Assign');
  await waitFor(async () =>
    expect(await session.records.get('lessons', id)).toMatchObject({
      state: 'assigned',
      steps: [{ text: 'Smallest first.' }, { options: ['frog', 'worm'], answer: ['frog'] }, {}],
    }),
  );
});

test('the preview speaks British English, reads a pre-reader the options, and scores first tries', async () => {
  await openDraft('pre_reader');
  await press('Preview');
  await press('Listen to snail');
  await waitFor(() =>
    expect(Speech.speak).toHaveBeenCalledWith(
      'snail',
      expect.objectContaining({ language: 'en-GB' }),
    ),
  );
  for (const name of ['snail', 'frog', 'Next', 'ant', 'hen', 'Next', 'Finish']) await press(name);
  expect(await screen.findByLabelText('2 of 3 stars')).toBeTruthy();
});

test('a level changes only when the parent agrees', async () => {
  session = await createTestSession({
    children: [{ readingLevel: 'developing', adaptiveScore: 30 }],
  });
  await renderScreen(LearnLessons, { session });
  await screen.findByText(/Move down to “Early reader”/);
  expect((await session.records.list('children'))[0].readingLevel).toBe('developing');
  await press('Change level');
  await waitFor(async () =>
    expect(await session.records.list('children')).toMatchObject([
      { readingLevel: 'early', adaptiveScore: 70 },
    ]),
  );
});

test('the parent’s PIN locks after five wrong tries, for five minutes', async () => {
  await setParentPin('anne', '2468');
  for (let tries = 0; tries < 4; tries += 1)
    await expect(requireParentPin('anne', '0000')).rejects.toThrow('not the right PIN');
  await expect(requireParentPin('anne', '0000')).rejects.toThrow('Locked for 5 minutes');
  await expect(requireParentPin('anne', '2468')).rejects.toThrow('Locked');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 300_001);
  await expect(requireParentPin('anne', '2468')).resolves.toBeUndefined();
  later.mockRestore();
});
