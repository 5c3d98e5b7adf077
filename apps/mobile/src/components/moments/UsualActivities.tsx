import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chips';
import { Row } from '@/components/common/Stack';
import { useUsualActivities } from '@/hooks/queries/moments';

/** One tap says what a photo shows. */
export function UsualActivities({ onPick }: { onPick: (line: string) => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap role="group" aria-label={t('moments.tags.usual')} style={{ rowGap: 0 }}>
      {useUsualActivities().map((line) => (
        <Chip key={line} label={line} onPress={() => onPick(line)} />
      ))}
    </Row>
  );
}
