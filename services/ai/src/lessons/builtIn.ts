import type { LessonDraft } from '@homeed/shared/api/lessons';
import type { Dice } from '@homeed/shared/lessons/dice';
import { LEVELS } from '@homeed/shared/levels';
import type { LessonStep } from '@homeed/shared/records/lesson';
import type { Subject } from '@homeed/shared/subjects';
import type { LessonInput } from '../privacy/gate';
import { say, type Skill } from './activities';
import { ENGLISH_SKILLS } from './englishSkills';
import { NUMBER_SKILLS } from './numberSkills';
import { REASONING_SKILLS } from './reasoningSkills';
import { findTopic, topicSteps } from './topicLesson';

export const SKILLS: Partial<Record<Subject, Skill[]>> = {
  maths: [...NUMBER_SKILLS, ...REASONING_SKILLS],
  english: ENGLISH_SKILLS,
};

const ANYTHING = /^((maths?|english|numbers?|words?|mixed|practice|revision|quiz)\s*)+$/;
const QUESTIONS = 5;
const MOST_SKILLS = 3;

const FILLER =
  /\b(the|a|an|and|of|to|in|up|with|simple|basic|easy|long|short|column|mental|telling|finding|solving|using|practice|practising|numbers?|words?|past|rectangles?|amounts?|letter|writing|order|\d+)\b/g;

/** Only if it accounts for the whole phrase: "area of a circle" is not the area of rectangles. */
function covers({ topic }: Skill, phrase: string): boolean {
  const rest = phrase.replace(new RegExp(`\\w*(?:${topic.source})\\w*`, 'g'), ' ');
  return rest !== phrase && !/\w/.test(rest.replace(FILLER, ''));
}

/** A child may stretch one level, but a pre-reader needs pictures. */
function skillsFor(skills: Skill[], asked: string, rank: number): Skill[] {
  const reachable = skills.filter(({ ranks: [lowest] }) => lowest <= (rank === 0 ? 0 : rank + 1));
  const phrases = asked.split(/,|&|\band\b/);
  return reachable.filter((skill) => phrases.some((phrase) => covers(skill, phrase)));
}

function practise(dice: Dice, skills: Skill[], rank: number, asked: string): LessonStep[] {
  const each = Math.floor(QUESTIONS / skills.length);
  return skills.flatMap((skill) => {
    const tries = Array.from({ length: each * 4 }, () => skill.make(dice, rank, asked));
    const different = new Map(
      tries.map((step) => [`${step.text} ${[...step.answer].sort().join()}`, step]),
    );
    return [say(skill.teach), ...[...different.values()].slice(0, each)];
  });
}

function outline(topic: string): LessonStep[] {
  return [
    say(`Today’s topic is: ${topic}. What do you know about it already?`),
    say('Look at a book, a picture or a video about it with a grown-up.'),
    say('Draw or tell one thing that you found out.'),
  ];
}

export function builtInLesson(
  dice: Dice,
  { topic, subject, level }: Omit<LessonInput, 'child'>,
): LessonDraft {
  const rank = LEVELS.indexOf(level);
  const asked = topic.toLowerCase().trim();
  const title = topic.trim().replace(/^\p{Ll}/u, (initial) => initial.toUpperCase()) || 'Lesson';
  const skills = SKILLS[subject] ?? [];
  const chosen = ANYTHING.test(asked)
    ? dice.some(
        skills.filter(({ ranks: [lowest, highest] }) => lowest <= rank && rank <= highest),
        MOST_SKILLS,
      )
    : skillsFor(skills, asked, rank).slice(0, MOST_SKILLS);
  if (chosen.length > 0)
    return { title, steps: practise(dice, chosen, rank, asked), isOutline: false };
  const known = findTopic(subject, asked);
  return {
    title,
    steps: known ? topicSteps(dice, known, rank) : outline(title),
    isOutline: !known,
  };
}
