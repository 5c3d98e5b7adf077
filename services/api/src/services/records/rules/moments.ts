import { placeAt, spotOf } from '@homeed/shared/moments/places';
import { needsSubject, type Moment } from '@homeed/shared/records/moment';
import { sourceChanged } from '@homeed/shared/sync/momentEdits';
import { invalid } from '../../../refusal';
import { queueWriteUp } from '../../writeUps/queue';
import type { RecordRules } from '../recordRules';

const WRITE_UP_SOURCES = ['text', 'transcript', 'childIds', 'mediaKey', 'narrative'];

export const momentRules: RecordRules<'moments'> = {
  async beforeSave({ records, current, next, change: { fields } }) {
    if (new Set(next.subjects.map(({ subject }) => subject)).size < next.subjects.length) {
      throw invalid('A moment can have each subject only once.');
    }
    if (fields.approved && next.approved && needsSubject(next)) {
      throw invalid('Choose a subject before approving this moment.', 'needs_subject');
    }
    // Only as the location first arrives, so that a name which a parent clears stays cleared.
    const spot = next.placeName === null && !(current && spotOf(current)) ? spotOf(next) : null;
    const place = spot && placeAt(spot, await records.list('places'));
    return place ? { placeName: place.name } : {};
  },

  afterSave({ records, current, next }) {
    const wasQueued = current?.aiState === 'pending' && !sourceChanged(current, next);
    if (next.aiState === 'pending' && !wasQueued) {
      records.afterCommit(() => queueWriteUp(records.ctx, next));
    }
  },

  /** A write-up and its approval come back together, or not at all; a parent's wording always does. */
  beforeRestore({ current, fields, copy, editedSince }): Partial<Moment> {
    if (!current || !editedSince.some((name) => WRITE_UP_SOURCES.includes(name))) return fields;
    const { narrative, narrativeBy, accountLength, aiState, aiRetries, approved, ...rest } = fields;
    if (copy.narrativeBy !== 'parent' || copy.narrative === current.narrative) return rest;
    return current.narrativeBy === 'parent'
      ? { ...rest, displacedNarrative: copy.narrative }
      : { ...rest, narrative: copy.narrative, narrativeBy: 'parent', accountLength: null };
  },
};
