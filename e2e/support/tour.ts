import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createGroup, joinGroup } from '@homeed/shared/api/community';
import { createReport } from '@homeed/shared/api/reports';
import { today } from '@homeed/shared/days';
import { loadDemoFamily, type DemoFamily } from '../../services/api/src/demo/demoFamily';
import { storeMessage } from '../../services/api/src/services/community/messages';
import { assignLesson } from '../../services/api/test/support/lessons';
import type { TestServer } from '../../services/api/test/support/server';
import type { Phone } from './phone';

export const MEETING_PLACE = { latitude: 53.8008, longitude: -1.5491 };
const SPOT = { lat: MEETING_PLACE.latitude, lng: MEETING_PLACE.longitude };
const NAVIGATION = new URL('../../apps/mobile/src/navigation/', import.meta.url);
const CHILD_PIN = '1234';
const PARENT_PIN = '2468';

/** Read from the source, since the app's modules load only in its own bundler. */
export function registeredRoutes(): string[] {
  const features = readdirSync(new URL('features', NAVIGATION)).map((name) => `features/${name}`);
  return [...features, 'Tabs.tsx'].flatMap((file) =>
    [
      ...readFileSync(new URL(file, NAVIGATION), 'utf8').matchAll(
        /(\w+): \{\s+component:|Tab\.Screen name="(\w+)"/g,
      ),
    ].map(([, screen, tab]) => (screen ?? tab)!),
  );
}

export interface Household extends DemoFamily {
  ids: Record<'moment' | 'book' | 'lesson' | 'group' | 'report' | 'task', string>;
}

/** The demo family, with something to show on every screen. */
export async function furnishHousehold(server: TestServer): Promise<Household> {
  const demo = await loadDemoFamily(server.ctx, { moments: 60, pictures: 12 });
  const { childId } = demo;
  const api = server.as(demo.token);
  const [group, task] = [randomUUID(), randomUUID()];
  await server.db.user.update({
    where: { id: demo.user.id },
    data: { emailConfirmed: true },
  });
  await api.request('PUT', `/children/${childId}`, { pin: CHILD_PIN });
  await api.request('PUT', `/tasks/${task}`, { title: 'Renew library books', dueDate: today() });
  const lesson = await assignLesson({ api, child: demo.children[0]! });
  const report = await api.call(createReport, { body: { childId, ...demo.period } });

  const neighbour = await server.createFamily({ displayName: 'Priya' });
  const params = { id: group };
  await neighbour.api.call(createGroup, {
    params,
    body: {
      title: 'Thursday woodland meet',
      kind: 'group',
      placeName: 'Roundhay Park',
      description: 'Dens, mud and a flask of something hot. All ages.',
      ...SPOT,
    },
  });
  await api.call(joinGroup, { params });
  for (const [userId, body] of [
    [neighbour.user.id, 'We’ll be by the lake from ten. Bring wellies!'],
    [demo.user.id, 'Lovely, see you there.'],
  ] as const) {
    await storeMessage(server.ctx, userId, { threadId: group, body });
  }

  const moment = await server.db.moment.findFirstOrThrow({
    where: { familyId: demo.family.id, kind: 'photo' },
    orderBy: { capturedAt: 'desc' },
  });
  const book = await server.db.book.findFirstOrThrow({ where: { childId, status: 'finished' } });
  return {
    ...demo,
    ids: { moment: moment.id, book: book.id, lesson: lesson.id, group, report: report.id, task },
  };
}

/** `route` is the registered name; `view` tells apart several stops on one route. */
export interface Stop {
  route: string;
  view?: string;
}

async function tapAll(phone: Phone, names: Iterable<string | RegExp>): Promise<void> {
  for (const name of names) await phone.tap(name);
}

/** Moves as the browser's own buttons do, which is far quicker than loading the app again. */
async function open(phone: Phone, path: string): Promise<void> {
  await phone.page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await phone.find('heading').first().waitFor();
}

export function openRoute(phone: Phone, route: string, params: object = {}): Promise<void> {
  const name = route.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  const query = new URLSearchParams(params as Record<string, string>);
  return open(phone, ['Today', 'Welcome'].includes(route) ? '/' : `/app/${name}?${query}`);
}

export async function settle(phone: Phone): Promise<void> {
  await phone.page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  // A spinner has no value, where a bar that shows progress does.
  await phone.page
    .locator('[role=progressbar]:not([aria-valuenow])')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' });
}

const SIGNED_OUT = ['SignIn', 'EmailLink', 'CreateFamily', 'JoinFamily', 'ChildLogin', 'Welcome'];
const CHILD_MODE = ['ChildHome', 'PlayLesson', 'ParentUnlock'];

/** Takes a signed-out phone to every registered route in turn, pausing at each. */
export async function* tour(phone: Phone, household: Household): AsyncGenerator<Stop> {
  const { ids, childId } = household;
  /** A route that is not here is opened once, with no params. */
  const visits: Record<string, object[]> = {
    Capture: [{ kind: 'text' }, { kind: 'photo' }, { kind: 'voice' }],
    Plan: [{ segment: 'week' }, { segment: 'month' }, { segment: 'tasks' }],
    Learn: [{ segment: 'reading' }, { segment: 'lessons' }],
    Child: [{ id: childId }],
    Moment: [{ id: ids.moment }],
    Book: [{ id: ids.book }],
    Lesson: [{ id: ids.lesson }],
    Group: [{ id: ids.group }],
    Chat: [{ id: ids.group }],
    NewGroup: [SPOT],
    PlanDay: [{ day: today() }],
    Task: [{ id: ids.task }],
    ReportSections: [{ childId }],
    ReportReader: [{ id: ids.report }],
  };
  await phone.find('button', 'Sign in').waitFor();
  for (const route of SIGNED_OUT) {
    await openRoute(phone, route);
    yield { route };
  }

  await phone.signIn(household);
  await phone.see('3 moments to review');
  for (const route of registeredRoutes()) {
    if ([...SIGNED_OUT, ...CHILD_MODE].includes(route)) continue;
    const views = visits[route] ?? [{}];
    for (const params of views) {
      await openRoute(phone, route, params);
      if (route === 'Community') await phone.tap('Where I am', 'radio');
      yield { route, ...(views.length > 1 && { view: Object.values(params).join() }) };
      await openRoute(phone, 'Today');
    }
  }

  await openRoute(phone, 'HandToChild');
  await phone.fill('Choose your PIN', PARENT_PIN);
  await phone.fill('Enter it again', PARENT_PIN);
  await phone.tap('Hand over');
  await phone.find('button', 'Maya').waitFor();
  yield { route: 'ChildHome', view: 'who' };
  await tapAll(phone, ['I’m the parent']);
  yield { route: 'ParentUnlock' };
  await tapAll(phone, ['Back', 'Maya']);
  yield { route: 'ChildHome', view: 'pin' };
  await tapAll(phone, CHILD_PIN);
  await phone.see('Animals');
  yield { route: 'ChildHome', view: 'lessons' };
  await tapAll(phone, [/Animals/, 'Next']);
  yield { route: 'PlayLesson', view: 'choice' };
  await tapAll(phone, ['frog', 'Next']);
  yield { route: 'PlayLesson', view: 'match' };
}
