import { z } from 'zod';
import { NATIONS } from '../records/family';
import { dayField } from '../records/fields';
import { defineEndpoint } from './endpoint';

const holidaySchema = z.object({ day: dayField, title: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

/** Bank holidays from last year to five years ahead, for a phone to keep. */
export const listHolidays = defineEndpoint({
  method: 'GET',
  path: '/holidays',
  access: 'parent',
  query: z.object({ nation: z.enum(NATIONS, 'Choose a nation of the UK.') }),
  response: z.object({ holidays: z.array(holidaySchema) }),
});
