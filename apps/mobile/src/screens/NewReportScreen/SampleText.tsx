import { formatDay } from '@homeed/shared/days';
import { otherChildrenNamed } from '@homeed/shared/report/advice';
import type { Entry } from '@homeed/shared/report/entries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useChildren } from '@/hooks/queries/family';
import type { Draft } from './useDrafts';

export function SampleText({ entry, draft }: { entry: Entry; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const { childId, style } = draft.request;
  const named = style === 'authority' ? otherChildrenNamed(entry.words, childId, children) : [];
  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        <Text variant="tag" colour="quiet">
          {formatDay(entry.day)}
        </Text>
        {entry.moment.starred && <Pill icon="star" label={t('reports.preview.starred')} />}
        {entry.photoKey ? <Pill icon="photo" label={t('reports.preview.withPhoto')} /> : null}
        {named.length > 0 && (
          <Pill tone="warning" label={t('reports.preview.names', { names: named.join(', ') })} />
        )}
      </Row>
      <Text variant="caption">{entry.words || t('reports.preview.wordless')}</Text>
    </Column>
  );
}
