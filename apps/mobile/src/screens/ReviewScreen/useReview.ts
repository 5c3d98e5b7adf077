import { isConfident, isWordlessPhoto } from '@homeed/shared/moments/progress';
import { dayField } from '@homeed/shared/records/fields';
import type { Moment } from '@homeed/shared/records/moment';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Wording } from '@/components/moments/labels';
import { usePagedRecords, useRecordCount } from '@/hooks/queries/records';
import { useMomentActions } from '@/hooks/useMomentActions';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import type { MomentsParams } from '@/navigation/features/moments';

const PAGE_SIZE = 50;

interface Review {
  queue: UseInfiniteQueryResult<Moment[]>;
  total: number;
  childId: string | null;
  setChildId(childId: string | null): void;
  /** Only those in the list, since approval covers the words that were shown. */
  confident: Moment[];
  approveConfident(): Promise<void>;
  /** Empty unless there are several. */
  wordless: Moment[];
  editing: { moment: Moment; wording: Wording } | null;
  edit(moment: Moment, wording: Wording): void;
  closeEditor(): void;
}

export function useReview(params: MomentsParams['Review'] = {}): Review {
  const { approve } = useMomentActions();
  const { gate } = useSubscribeGate();
  const [childId, setChildId] = useState(params.childId ?? null);
  const [editing, setEditing] = useState<Review['editing']>(null);
  const [from, to] = [params.from, params.to].map((day) => dayField.safeParse(day).data);
  const query = { childId, from, to, where: { approved: false } };
  const queue = usePagedRecords('moments', query, PAGE_SIZE);
  const confident = queue.data?.filter(isConfident) ?? [];
  const wordless = queue.data?.filter(isWordlessPhoto) ?? [];
  return {
    queue,
    total: useRecordCount('moments', query).data ?? 0,
    childId,
    setChildId,
    confident,
    approveConfident: () => approve(confident),
    wordless: wordless.length > 1 ? wordless : [],
    editing,
    edit: gate((moment: Moment, wording: Wording) => setEditing({ moment, wording })),
    closeEditor: () => setEditing(null),
  };
}
