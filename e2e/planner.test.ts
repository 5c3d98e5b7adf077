import { randomUUID } from 'node:crypto';
import { instantAt, shiftDay, today } from '@homeed/shared/days';
import { mondayOf } from '@homeed/shared/planner/agenda';
import { formatTypedDay } from '@homeed/shared/typedDates';
import { waitFor } from '../services/api/test/support/waitFor';
import { describeInBrowser } from './support/suite';

describeInBrowser('planner', (app) => {
  const monday = mondayOf(today());

  test('acceptance 10: deleting one occurrence removes only that date from the week view', async () => {
    const family = await app.server.createFamily();
    const phone = await app.openPhone({
      signedInAs: family,
      path: '/app/plan',
      timezoneId: 'America/Los_Angeles',
    });
    await phone.tap('Add an activity');
    await phone.fill('Title', 'Swimming');
    await phone.fill('Date', formatTypedDay(monday));
    await phone.fill('Start time', '9.30');
    await phone.tap('Weekly', 'radio');
    await phone.tap('Mon', 'checkbox');
    await phone.tap('Thu', 'checkbox');
    expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.tap('Save');

    await phone.tap(/^Thu.*09:30 Swimming/);
    await phone.tap(/Swimming.*Every Monday and Thursday/);
    await phone.tap('Delete activity');
    await phone.tap(/^Only /);
    await phone.see('Add a club');
    await phone.tap('Back');

    await phone.find('button', /^Mon.*09:30 Swimming/).waitFor();
    expect(await phone.find('button', /Swimming/).count()).toBe(1);
    expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.tap('Next week');
    await phone.find('button', /^Thu.*09:30 Swimming/).waitFor();
    expect(await phone.find('button', /Swimming/).count()).toBe(2);

    const stored = () =>
      app.server.db.calendarItem.findFirst({ where: { familyId: family.family.id } });
    await waitFor(async () => (await stored())?.exceptions.length === 1);
    expect(await stored()).toMatchObject({
      startAt: new Date(instantAt(monday, '09:30')),
      exceptions: [shiftDay(monday, 3)],
    });
  });

  test('tasks are added and ticked off offline, show on their day, and reach the server later', async () => {
    const family = await app.server.createFamily();
    const phone = await app.openPhone({ signedInAs: family, path: '/app/plan' });
    await phone.openTab('Tasks');
    await phone.setOnline(false);
    await phone.tap('Add a task');
    await phone.fill('Task', 'Book the museum');
    await phone.fill('Due date (optional)', formatTypedDay(today()));
    await phone.tap(family.user.displayName, 'radio');
    await phone.tap('Save');
    await phone.tap('Book the museum', 'checkbox');
    await phone.openTab('Week');
    await phone.find('button', /^\w{3} \d+ .*Book the museum/).waitFor();

    await phone.setOnline(true);
    const stored = () => app.server.db.task.findFirst({ where: { familyId: family.family.id } });
    await waitFor(async () => (await stored())?.done);
    expect(await stored()).toMatchObject({ dueDate: today(), assigneeUserId: family.user.id });
  });

  test('a busy week fits one screen, Today has the day’s items, and holidays stay without the server', async () => {
    const family = await app.server.createFamily();
    for (const hour of [9, 10, 11, 12, 13]) {
      await family.api.request('PUT', `/calendar-items/${randomUUID()}`, {
        title: `Club at ${hour}`,
        startAt: instantAt(monday, `${String(hour).padStart(2, '0')}:00`),
        durationMin: 45,
        rrule: 'FREQ=DAILY',
      });
    }
    const phone = await app.openPhone({ signedInAs: family });
    await phone.find('button', /Club at 13/).waitFor();
    await phone.openTab('Plan');
    const sunday = (await phone.find('button', /^Sun.*more$/).boundingBox())!;
    expect(sunday.y + sunday.height).toBeLessThanOrEqual(
      (await phone.find('tab', 'Plan').boundingBox())!.y,
    );

    await waitFor(() => phone.page.evaluate("localStorage.getItem('holidays.england')"));
    await phone.setApiReachable(false);
    await phone.page.reload();
    await phone.openTab('Month');
    const spring = phone.find('button', /^Monday (2[5-9]|3[01]) May/);
    for (let month = Number(today().slice(5, 7)); month % 12 !== 5; month += 1)
      await phone.tap('Next month');
    await spring.click();
    await phone.see('Spring bank holiday');
    expect(await phone.accessibilityFaults()).toEqual([]);
  });
});
