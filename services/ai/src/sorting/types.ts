import type { SubjectTag } from '@homeed/shared/records/moment';
import type { Subject } from '@homeed/shared/subjects';

/** A note that one family retagged. It teaches that family's later tags only. */
export interface Correction {
  text: string;
  subjects: Subject[];
}

export interface SortRequest {
  /** The note, transcript, printed text and calendar title, already through the privacy gate. */
  text: string;
  /** Names carry no evidence, even where they are words too (River, Harper). */
  firstNames: string[];
  /** Newest first. */
  corrections: Correction[];
}

export interface SortedTag extends SubjectTag {
  /** The topic's id within its subject; null where nothing points to one. */
  topicId: string | null;
}

export interface Sorter {
  /** One to three tags, best first. With nothing to go on: one, with confidence of 0.3 or less. */
  sort(request: SortRequest): Promise<SortedTag[]>;
}
