import { instantAt, today } from '@homeed/shared/days';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CalendarItemScreen } from '@/screens/CalendarItemScreen';
import { PlanScreen } from '@/screens/PlanScreen';
import { TaskScreen } from '@/screens/TaskScreen';
import { renderScreen } from '../support/render';
import { createTestSession } from '../support/testSession';

let session: Awaited<ReturnType<typeof createTestSession>>;
beforeEach(async () => {
  session = await createTestSession();
});
afterEach(() => session.close());

const addSwimming = () =>
  session.records.create('calendarItems', {
    title: 'Swimming',
    startAt: instantAt(today(), '09:30'),
    durationMin: 45,
    rrule: 'FREQ=WEEKLY',
  });

test('the week shows an activity on its day, and the month lists it', async () => {
  await addSwimming();
  await renderScreen(PlanScreen, { session });
  expect(await screen.findByRole('button', { name: 'Swimming' })).toHaveTextContent(/09:30/);
  fireEvent.press(screen.getByRole('tab', { name: 'Month' }));
  expect(await screen.findByText(/45 min · Every \w+day/)).toBeTruthy();
});

test('an activity’s faults are shown beside their fields and nothing is saved', async () => {
  await renderScreen(CalendarItemScreen, { session });
  fireEvent.changeText(screen.getByLabelText('Minutes'), 'ages');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Say how many minutes it lasts.')).toBeTruthy();
  expect(screen.getByText('The title is needed.')).toBeTruthy();
  expect(await session.records.count('calendarItems')).toBe(0);
});

test('editing an activity keeps what the other parent changed meanwhile', async () => {
  const { id } = await addSwimming();
  await renderScreen(CalendarItemScreen, { session, params: { id } });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Diving');
  await session.records.update('calendarItems', id, { durationMin: 90, exceptions: [today()] });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(async () =>
    expect(await session.records.get('calendarItems', id)).toMatchObject({
      title: 'Diving',
      durationMin: 90,
      exceptions: [today()],
    }),
  );
});

test('a task is deleted once that is confirmed', async () => {
  const { id } = await session.records.create('tasks', { title: 'Renew books' });
  await renderScreen(TaskScreen, { session, params: { id } });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete task' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await waitFor(async () => expect(await session.records.count('tasks')).toBe(0));
});
