import fc from 'fast-check';
import { shiftDay } from '../src/days';
import { formatTypedDay, optionalDayField, parseTypedDay, parseTypedTime } from '../src/typedDates';

test.each([
  '3/4/2019',
  '03.04.19',
  '3-4-2019',
  '03042019',
  '030419',
  ' 3rd April 2019 ',
  '3 APR, 19',
  '2019-04-03',
])('"%s" is 3 April 2019', (typed) => {
  expect(parseTypedDay(typed)).toBe('2019-04-03');
});

test.each([
  '',
  '3/4',
  '4/13/2019',
  '29/2/2019',
  '0/1/2019',
  '3/4/201',
  '3 ma 2019',
  '3 Smarch 2019',
  '1112019',
])('"%s" is not a date', (typed) => {
  expect(parseTypedDay(typed)).toBeNull();
});

test('a two-digit year far ahead is taken as last century', () => {
  expect(parseTypedDay('1/1/99')).toBe('1999-01-01');
});

test('every day reads back as it is shown', () => {
  const days = fc.integer({ min: 0, max: 80_000 }).map((count) => shiftDay('1900-01-01', count));
  fc.assert(
    fc.property(days, (day) => parseTypedDay(formatTypedDay(day)) === day),
    { seed: 1 },
  );
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['1405', '14:05'],
  ['2:05 PM', '14:05'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
  ['24:00', null],
  ['9:60', null],
  ['13pm', null],
  ['9:5', null],
])('the time "%s" is %s', (typed, time) => {
  expect(parseTypedTime(typed)).toBe(time);
});

test('an optional date may be blank, but not unreadable', () => {
  expect(optionalDayField.parse('')).toBeNull();
  expect(optionalDayField.safeParse('soon').success).toBe(false);
});
