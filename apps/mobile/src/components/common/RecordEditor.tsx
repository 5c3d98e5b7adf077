import type { Kind, RecordOf } from '@homeed/shared/sync/kinds';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { useRecord } from '@/hooks/queries/records';

interface RecordEditorProps<K extends Kind> {
  kind: K;
  /** Absent for a new record. */
  id: string | undefined;
  goneTitle: string;
  children: (opened: RecordOf<K> | undefined) => ReactElement;
}

/** Gives a form the record as it was on opening, so that a sync cannot disturb the typing. */
export function RecordEditor<K extends Kind>({
  kind,
  id,
  goneTitle,
  children,
}: RecordEditorProps<K>): ReactElement {
  const query = useRecord(kind, id);
  const [opened, setOpened] = useState<RecordOf<K>>();
  if (!opened && query.data && !query.isFetching) setOpened(query.data);
  if (!id || opened) return children(opened);
  return (
    <Screen back="arrow">
      <QueryView query={query} empty={<EmptyState icon="search-off" title={goneTitle} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
