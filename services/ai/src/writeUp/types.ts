import type { Moment, SubjectTag } from '@homeed/shared/records/moment';
import type { Subject } from '@homeed/shared/subjects';
import type { Correction } from '../sorting/types';

/** All that the AI knows of a child. */
export interface Learner {
  firstName: string;
  age: number;
}

/** Text that is absent is empty. */
export interface WriteUpInput {
  kind: Moment['kind'];
  children: Learner[];
  note: string;
  transcript: string;
  photoText: string;
  /** The title of a calendar item that was under way. */
  activity: string;
  /** A JPEG without metadata. */
  photo: Uint8Array | null;
  /** Subjects that a parent has already picked. */
  chosenSubjects: Subject[];
  corrections: Correction[];
  /** Key stages are named only for families in England. */
  inEngland: boolean;
  /** Varies the wording between moments with the same note. */
  seed: number;
}

export interface WriteUpReply {
  /** What happened. */
  account: string;
  /** How that relates to the curriculum. */
  link: string;
  subjects: SubjectTag[];
}

export interface WriteUp {
  narrative: string;
  accountLength: number;
  subjects: SubjectTag[];
}
