import { momentSchema, placeSchema, type Moment, type Place } from '../../records/moment';
import { ALL_WRITES, type KindSpec } from '../kindSpec';
import { afterMomentEdit, momentGuards } from '../momentEdits';

export const moments: KindSpec<Moment> = {
  path: 'moments',
  noun: 'moment',
  schema: momentSchema,
  allows: ALL_WRITES,
  readOnly: [
    'authorUserId',
    'photoText',
    'accountLength',
    'narrativeBy',
    'subjectsBy',
    'aiState',
    'aiRetries',
    'syncState',
  ],
  defaults: ({ userId }) => ({
    authorUserId: userId,
    subjects: [],
    aiState: 'pending',
    aiRetries: 0,
    approved: false,
    starred: false,
    syncState: 'synced',
  }),
  sets: ['childIds'],
  media: 'mediaKey',
  guards: momentGuards,
  afterEdit: afterMomentEdit,
  order: { by: 'capturedAt', descending: true },
  searchIn: ['text', 'transcript', 'narrative', 'placeName', 'photoText'],
};

export const places: KindSpec<Place> = {
  path: 'places',
  noun: 'place',
  schema: placeSchema,
  allows: ALL_WRITES,
  order: { by: 'name' },
  searchIn: ['name'],
};
