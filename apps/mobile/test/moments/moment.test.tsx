import type { Moment } from '@homeed/shared/records/moment';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@/api/errors';
import { MomentScreen } from '@/screens/MomentScreen';
import { renderScreen } from '../support/render';
import type { TestFamily } from '../support/testSession';
import { familyWith, LAPSED, NO_EVIDENCE, SIBLINGS, tap, type } from './helpers';

const FAILED: Partial<Moment> = {
  aiState: 'failed',
  narrative: null,
  narrativeBy: null,
  accountLength: null,
  subjects: [],
  subjectsBy: null,
};

async function openMoment(overrides: Partial<Moment> = {}, family?: TestFamily) {
  const found = await familyWith([overrides], family);
  const moment = found.moments[0]!;
  const view = await renderScreen(MomentScreen, {
    session: found.session,
    params: { id: moment.id },
  });
  await screen.findByText('Details');
  const becomes = (...expected: object[]) =>
    waitFor(async () => expect(await found.stored()).toMatchObject(expected));
  return { ...found, ...view, moment, becomes };
}

test('shows the original beside the draft, with topic, reasons and confidence in words', async () => {
  const { becomes } = await openMoment();
  for (const text of [
    'Counted the coins in her piggy bank',
    'Ada counted the coins in her piggy bank.',
    'Money',
    'Why: “coins”',
    'Confident',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await tap('Star');
  await tap('Approve');
  await becomes({ starred: true, approved: true });
  await tap('Undo approval');
  await becomes({ approved: false });
});

test('a parent’s edit stands over a draft that arrives while they type', async () => {
  const { session, moment, becomes } = await openMoment();
  await tap('Edit write-up');
  await type('Write-up', 'Ada made a pound in three ways.');
  await act(() =>
    session.records.accept('moments', { ...moment, version: 3, narrative: 'A later draft.' }),
  );
  await tap('Save and approve');
  await becomes({
    narrative: 'Ada made a pound in three ways.',
    narrativeBy: 'parent',
    approved: true,
  });
});

test('correcting a transcript redoes the write-up, which needs approving again', async () => {
  const { becomes } = await openMoment({
    kind: 'voice',
    text: null,
    transcript: '',
    approved: true,
  });
  expect(screen.getByText('No speech heard')).toBeOnTheScreen();
  await tap('Correct transcript');
  await type('Transcript', 'We made scones');
  await tap('Save');
  await becomes({
    transcript: 'We made scones',
    aiState: 'pending',
    approved: false,
    narrative: null,
  });
});

test('with nothing to go on, approval waits for the parent’s subject', async () => {
  const { becomes } = await openMoment(NO_EVIDENCE);
  expect(screen.getByText('Needs a subject')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await tap('English', 'radio');
  await screen.findByText('Your choice');
  await tap('Approve');
  await becomes({ subjects: [{ subject: 'english', confidence: 1 }], approved: true });
});

test('up to three subjects can be chosen', async () => {
  const { becomes } = await openMoment({ approved: true });
  await tap('Choose subjects');
  for (const name of ['History', 'PSHE', 'Music']) await tap(name, 'checkbox');
  await screen.findByText('Choose at most 3 subjects.');
  await tap('Music', 'checkbox');
  await tap('Save');
  await becomes({
    subjects: [{ subject: 'maths', topic: 'money' }, { subject: 'history' }, { subject: 'pshe' }],
  });
});

test('a failed write-up can be retried, and says so when the server is out of reach', async () => {
  const { session, moment } = await openMoment({ ...FAILED, aiRetries: 2 });
  const call = jest.spyOn(session.api, 'call');
  expect(screen.getByText('1 try left')).toBeOnTheScreen();
  call.mockRejectedValueOnce(new Error('The server could not be reached.'));
  await tap(/Write-up unavailable — tap to retry/);
  await screen.findByText('The server could not be reached.');
  expect(call).toHaveBeenCalledWith(expect.objectContaining({ path: '/moments/:id/ai' }), {
    params: { id: moment.id },
  });
});

test('after three retries the parent writes it', async () => {
  const { becomes } = await openMoment({ ...FAILED, aiRetries: 3 });
  expect(screen.queryByText(/tap to retry/)).toBeNull();
  await tap('Write it yourself');
  await type('Write-up', 'Ada counted her savings.');
  await tap('Save');
  await tap('Maths', 'radio');
  await screen.findByText('Your choice');
  await tap('Approve');
  await becomes({ narrative: 'Ada counted her savings.', aiState: 'done', approved: true });
});

test('the date is read in UK order, and cannot be in the future', async () => {
  const { becomes } = await openMoment();
  await tap(/When/);
  await type('Date', '1/1/2150');
  await tap('Save');
  await screen.findByText('A moment cannot be in the future.');
  await type('Date', '3/7/2024');
  await type('Time', '2pm');
  await tap('Save');
  await becomes({ capturedAt: '2024-07-03T13:00:00.000Z' });
});

test('naming a spot remembers it, but correcting one moment does not rename it', async () => {
  const { session, becomes } = await openMoment({ lat: 51.5, lng: -0.12 });
  for (const placeName of ['Home', 'The library']) {
    await tap(/Where/);
    await type('Name of the place', placeName);
    await tap('Save');
    await waitFor(() => expect(screen.queryByText('Name of the place')).toBeNull());
    await becomes({ placeName });
  }
  expect(await session.records.list('places')).toMatchObject([{ name: 'Home', lat: 51.5 }]);
  await tap(/Where/);
  await tap('Remove the place');
  await becomes({ lat: null, lng: null, placeName: null });
});

test('a sibling can be added, and one tap splits the moment', async () => {
  const { childIds, stored, moment } = await openMoment({ placeName: 'Home' }, SIBLINGS);
  await tap(/Who/);
  await tap('Tom', 'checkbox');
  await tap('Save');
  await tap(/Split into a moment each/);
  await screen.findByText('Split into 2 moments');
  const moments = await stored();
  expect(moments.map((one) => one.childIds).sort()).toEqual(childIds.map((id) => [id]).sort());
  for (const one of moments) {
    expect(one).toMatchObject({
      text: moment.text,
      capturedAt: moment.capturedAt,
      placeName: 'Home',
      aiState: 'pending',
    });
  }
});

test('the other parent’s wording stays in view, and swapping loses neither', async () => {
  const { becomes } = await openMoment({
    narrative: 'Mine.',
    narrativeBy: 'parent',
    displacedNarrative: 'Theirs.',
  });
  await tap('Use this instead');
  await becomes({ narrative: 'Theirs.', displacedNarrative: 'Mine.' });
  await tap('Dismiss');
  await becomes({ narrative: 'Theirs.', displacedNarrative: null });
});

test('a refused change shows the server’s reason, and is given up only when asked', async () => {
  const { session, becomes } = await openMoment();
  jest
    .spyOn(session.api, 'call')
    .mockRejectedValue(new ApiError(422, 'invalid', 'That will not do.'));
  await tap('Star');
  await act(() => session.sync.retry());
  await screen.findByText(/did not accept this\. That will not do\./);
  await becomes({ starred: true, syncState: 'error' });
  await tap('Stop trying');
  await tap('Give it up');
  await becomes({ starred: false, syncState: 'synced' });
});

test('a lapsed family cannot approve, but can delete', async () => {
  const { becomes, currentRoute } = await openMoment({}, LAPSED);
  await tap('Approve');
  await tap('Not now');
  await becomes({ approved: false });
  await tap('Delete moment');
  await tap('Delete');
  await becomes();
  await waitFor(() => expect(currentRoute()?.name).toBe('Start'));
});
