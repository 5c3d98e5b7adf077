import { assignLesson } from '../services/api/test/support/lessons';
import { waitFor } from '../services/api/test/support/waitFor';
import type { Phone } from './support/phone';
import { describeInBrowser } from './support/suite';

// Headless Chromium has no voices, so this notes what it is asked to say.
const NOTE_SPEECH =
  'window.spoken = []; speechSynthesis.speak = ({ text, lang }) => spoken.push(`${lang} ${text}`)';

async function tapAll(phone: Phone, names: Iterable<string>) {
  for (const name of names) await phone.tap(name);
}

describeInBrowser('lessons', (app) => {
  async function handedOver() {
    const family = await app.server.createFamily();
    await family.api.request('PUT', `/children/${family.child.id}`, { pin: '1234' });
    const { id } = await assignLesson(family);
    const phone = await app.openPhone({
      signedInAs: family,
      path: '/app/family',
      prepare: (page) => page.addInitScript(NOTE_SPEECH),
    });
    await phone.tap(/^Hand to a child/);
    await phone.tap('Hand over');
    await phone.see('A PIN is 4 digits.');
    await phone.fill('Choose your PIN', '2468');
    await phone.fill('Enter it again', '2468');
    await phone.tap('Hand over');
    await phone.tap('Ada');
    return { family, phone, id };
  }

  test('acceptance 8: five wrong PINs lock child login for five minutes', async () => {
    const { phone } = await handedOver();
    for (let tries = 0; tries < 4; tries += 1) {
      await tapAll(phone, '0000');
      await phone.see('That is not the right PIN');
    }
    await tapAll(phone, '0000');
    await phone.see('Locked for 5 minutes');
    expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.page.reload();
    await tapAll(phone, ['Child login', 'Ada', ...'1234']);
    await phone.see('Locked for 5 minutes');
  });

  test('acceptance 9: a lesson is spoken, resumes part-way, earns stars and is completed', async () => {
    const { family, phone, id } = await handedOver();
    const spoken = () => phone.page.evaluate<string[]>('spoken');
    await tapAll(phone, '1234');
    await phone.tap(/Animals/);
    await phone.tap('Hear it again');
    await waitFor(async () => (await spoken()).length === 2);
    expect(await spoken()).toEqual(Array(2).fill('en-GB Frogs begin as eggs.'));
    await tapAll(phone, ['Next', 'frog', 'Next']);
    await phone.see('Step 3 of 4');
    expect(await phone.accessibilityFaults()).toEqual([]);

    await phone.page.reload();
    await tapAll(phone, ['Child login', 'Ada', ...'1234']);
    await phone.tap(/Animals.*Carry on/);
    await tapAll(phone, ['kitten', 'puppy', 'Next', 'ant', 'hen', 'cow', 'Finish']);
    await phone.find('img', '3 of 3 stars').waitFor();
    await waitFor(() =>
      app.server.db.lessonAttempt.findFirst({ where: { lessonId: id, stars: 3, scorePct: 100 } }),
    );
    await phone.tap('Back to my lessons');
    await phone.see('Nothing to do just now');
    expect((await family.api.request('GET', `/lessons/${id}`)).body.state).toBe('completed');
  });

  test('no address, back step or restart leaves child mode; the parent’s PIN does, without the server', async () => {
    const { phone } = await handedOver();
    const showsDiary = async () =>
      (await phone.page.getByText(/Diary|Log a moment|Community/).count()) > 0;
    await phone.page.goBack();
    await phone.see(/Welcome|Who is learning|Tap in your PIN/);
    expect(await showsDiary()).toBe(false);
    for (const path of ['/app/diary', '/app/community', '/#sign-in=abc']) {
      await phone.page.goto(path);
      await phone.find('button', 'I’m the parent').waitFor();
      expect(await showsDiary()).toBe(false);
    }
    await phone.page.goto('/');
    await phone.setApiReachable(false);
    await tapAll(phone, ['I’m the parent', ...'1234']);
    await phone.see('That is not the right PIN');
    await tapAll(phone, '2468');
    await phone.find('tab', 'Diary').waitFor();
  });

  test('a forgotten parent’s PIN is reset with the password', async () => {
    const { family, phone } = await handedOver();
    await tapAll(phone, ['Back', 'I’m the parent', 'Forgotten your PIN?']);
    await phone.fill('Password', family.password);
    await phone.tap('Reset PIN');
    await phone.openTab('Family');
    await phone.tap(/^Hand to a child/);
    await phone.field('Choose your PIN').waitFor();
  });

  test('a parent drafts, edits and assigns a lesson', async () => {
    const family = await app.server.createFamily();
    const phone = await app.openPhone({ signedInAs: family, path: '/app/learn' });
    await phone.openTab('Lessons');
    await phone.tap('Make a lesson');
    await phone.fill('Topic', 'adding');
    await phone.tap('Maths', 'radio');
    await phone.tap('Draft the lesson');
    await phone.fill('Title', 'Sums for Tuesday');
    expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.tap('Assign');
    await phone.find('button', /Sums for Tuesday.*Assigned/).waitFor();
    await waitFor(() =>
      app.server.db.lesson.findFirst({
        where: { childId: family.child.id, state: 'assigned', title: 'Sums for Tuesday' },
      }),
    );
  });

  test('child login explains itself where no parent has signed in', async () => {
    const phone = await app.openPhone();
    await phone.tap('Child login');
    await phone.see('A parent needs to sign in first');
  });
});
