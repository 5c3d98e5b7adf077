import type { Moment } from '@homeed/shared/records/moment';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Session } from '@/session/session';
import { createTestSession, sampleMoment, type TestFamily } from '../support/testSession';

export const SIBLINGS: TestFamily = { children: [{}, { name: 'Tom Lovelace' }] };
export const LAPSED: TestFamily = { family: { subscriptionState: 'lapsed' } };
export const NO_EVIDENCE: Partial<Moment> = { subjects: [{ subject: 'english', confidence: 0.1 }] };

const sessions: Session[] = [];
afterEach(async () => {
  for (const session of sessions.splice(0)) await session.close();
});

/** A session holding these written-up moments, which is closed after the test. */
export async function familyWith(overrides: Partial<Moment>[] = [], family?: TestFamily) {
  const session = await createTestSession(family);
  sessions.push(session);
  const moments = overrides.map((fields) => sampleMoment(session, fields));
  await session.records.accept('moments', ...moments);
  const childIds = session.roster.getState().children.map(({ id }) => id);
  return { session, moments, childIds, stored: () => session.records.list('moments') };
}

export async function tap(name: string | RegExp, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => void fireEvent.press(target));
}

export async function type(label: string, text: string) {
  const fields = await screen.findAllByLabelText(label);
  const field = fields.find((one) => one.props.onChangeText)!;
  await act(async () => void fireEvent.changeText(field, text));
}

export const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
