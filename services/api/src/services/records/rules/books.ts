import type { RecordRules } from '../recordRules';

export const bookRules: RecordRules<'books'> = {};
