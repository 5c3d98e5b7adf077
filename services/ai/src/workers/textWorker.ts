import { loadSorter } from '../sorting/sorter';
import type { SortRequest } from '../sorting/types';
import { writeUpWith } from '../writeUp/builtIn';
import type { WriteUpInput } from '../writeUp/types';
import { serve } from './serve';

const sorter = await loadSorter();

const methods = {
  sort: (request: SortRequest) => sorter.sort(request),
  writeUp: (input: WriteUpInput) => writeUpWith(sorter, input),
};
export type TextMethods = typeof methods;

serve(methods);
