import sharp from 'sharp';
import type { ReportInput } from '@homeed/report/input';
import { gatherEvidence, type ReportRecords } from '@homeed/shared/report/evidence';
import { records, request, TODAY } from '../../../shared/test/report/fixtures';

export function reportInput(
  family: Partial<ReportRecords>,
  options: object = {},
  details: Partial<ReportInput> = {},
): ReportInput {
  const asked = request(options);
  return {
    ...asked,
    childName: 'Ada Lovelace',
    age: 8,
    ageToday: 8,
    preparedBy: 'Anne Lovelace',
    preparedOn: TODAY,
    profile: null,
    evidence: gatherEvidence(records(family), asked, TODAY),
    photos: new Map(),
    ...details,
  };
}

export const profile = (fields: object) => ({
  councilReference: null,
  approach: null,
  fullTime: null,
  specialNeeds: null,
  literacy: null,
  numeracy: null,
  socialAndPhysical: null,
  resources: null,
  ...fields,
});

export async function photo(width = 640, height = 480) {
  const create = { width, height, channels: 3 as const, background: '#3FA796' };
  return { bytes: await sharp({ create }).jpeg().toBuffer(), width, height };
}
