import { gateWriteUp, type MomentFacts } from '../../src/privacy/gate';
import type { Household } from '../../src/privacy/household';
import { SAMPLE_INPUT } from '../../src/writeUp/task';

export function household(
  name = 'Ada Okafor',
  dateOfBirth = '2019-04-03',
  others: Partial<Household> = {},
): Household {
  return {
    familyName: 'Home',
    parentNames: [],
    children: [{ id: 'a', name, dateOfBirth }],
    ...others,
  };
}

export const gated = (facts: Partial<MomentFacts> = {}, family = household()) =>
  gateWriteUp(family, {
    ...SAMPLE_INPUT,
    photo: null,
    childIds: ['a'],
    day: '2027-01-06',
    ...facts,
  });
