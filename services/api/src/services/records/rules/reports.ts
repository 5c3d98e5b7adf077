import type { RecordRules } from '../recordRules';

export const reportRules: RecordRules<'reports'> = {};

export const reportProfileRules: RecordRules<'reportProfiles'> = {};
