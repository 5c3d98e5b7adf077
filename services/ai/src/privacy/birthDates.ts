import { MONTH_NAMES, type Day } from '@homeed/shared/days';
import { wordsOf } from '../narrative/words';

export const BIRTH_DATE_MARK = '[birth date]';

const SMALL = wordsOf(`(?:zero|oh|o|nought) one two three four five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`);
const SMALL_ORDINAL = wordsOf(`zeroth first second third fourth fifth sixth seventh eighth ninth
  tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`);
const TENS = wordsOf('zero ten twent thirt fort fift sixt sevent eight ninet');

const GAP = String.raw`[\s,./\\|_'’‘:·‐-―-]{0,4}`;
const START = String.raw`(?<![\d]|\p{L}(?=\p{L}))`;
const END = String.raw`(?![\d]|(?<=\p{L})\p{L})`;
const LABEL = String.raw`\b(?:born|d\.?o\.?b\b\.?|date of birth|birth ?date|birthday|b-?day)`;
const AFTER_LABEL = String.raw`(?<=${LABEL}(?:'s| is| was)?(?: on| in)?[\s:=-]{1,3})`;

const either = (...patterns: string[]): string => `(?:${patterns.join('|')})`;

function inWords(value: number, isOrdinal = false): string {
  const small = isOrdinal ? SMALL_ORDINAL : SMALL;
  if (value < 20) return small[value]!;
  const tens = TENS[Math.floor(value / 10)];
  return value % 10 ? `${tens}y${GAP}${small[value % 10]}` : `${tens}${isOrdinal ? 'ieth' : 'y'}`;
}

/** 3, 03, 3rd, three, oh three or third. */
function numberPattern(value: number): string {
  const zero = value < 10 ? `(?:${SMALL[0]}${GAP})?` : '';
  return either(`0?${value}(?: ?(?:st|nd|rd|th))?`, inWords(value, true), zero + inWords(value));
}

function yearPatterns(year: number): { full: string; any: string } {
  const rest = year % 100;
  const spokenRest = rest < 10 ? `${SMALL[0]}${GAP}${inWords(rest)}` : inWords(rest);
  const thousands = `two${GAP}thousand${rest ? `${GAP}(?:and${GAP})?${inWords(rest)}` : ''}`;
  const full = either(`${year}`, inWords(Math.floor(year / 100)) + GAP + spokenRest, thousands);
  return { full, any: either(full, String(rest).padStart(2, '0'), spokenRest) };
}

function birthDatePattern(dateOfBirth: Day): RegExp {
  const [yearNumber = 0, monthNumber = 1, dayNumber = 1] = dateOfBirth.split('-').map(Number);
  const name = MONTH_NAMES[monthNumber - 1]!;
  const monthName = either(name, name.slice(0, 4), name.slice(0, 3));
  const month = either(monthName, numberPattern(monthNumber));
  const day = `(?:the )?${numberPattern(dayNumber)}`;
  const year = yearPatterns(yearNumber);
  const of = `${GAP}(?:(?:day )?of (?:the )?)?`;
  const thenYear = `${GAP}(?:(?:in|of) )?${year.any}`;
  const padded = dateOfBirth.split('-');
  // With a child's age, the day and month give the whole date. "5 November 1605" is another day.
  const noOtherYear = String.raw`(?!,? \d{4}\b)`;
  // 3419 is a number, where 030419 is a date.
  const notPlainNumber = String.raw`(?!(?!${yearNumber})\d{3,5}(?!\d))`;

  const spellings = either(
    notPlainNumber +
      either(
        day + of + month + thenYear,
        month + GAP + day + thenYear,
        year.full + GAP + month + GAP + day,
      ),
    String.raw`${padded[0]!.slice(2)}[/.-]${padded[1]}[/.-]${padded[2]}`,
    either(day + of + monthName, monthName + GAP + day) + END + noOtherYear,
    AFTER_LABEL + either(day + of + month, month + thenYear, year.full),
  );
  return new RegExp(START + spellings + END, 'giu');
}

const MARK = String.raw`\[birth date\]`;
/** "(DOB 3/4/19)" and ", born 3 April 2019," say nothing else, so they go whole. */
const ASIDES = [
  new RegExp(String.raw`\s*\((?:(?:${LABEL}|b\.?)(?: on| in)?[\s:]*)?${MARK}\)`, 'giu'),
  new RegExp(String.raw`,\s*${LABEL}(?: on| in)?[\s:]*${MARK}(?:,|(?=[.!?]|$))`, 'giu'),
  new RegExp(String.raw`\s*\bd\.?o\.?b\b\.?[\s:]*${MARK}`, 'giu'),
];

/** Makes a function that removes these dates, in figures or words and in any order. */
export function birthDateRemover(datesOfBirth: Day[]): (text: string) => string {
  const patterns = datesOfBirth.map(birthDatePattern);
  return (text) => {
    const marked = patterns.reduce((rest, date) => rest.replace(date, BIRTH_DATE_MARK), text);
    return ASIDES.reduce((rest, aside) => rest.replace(aside, ''), marked);
  };
}
