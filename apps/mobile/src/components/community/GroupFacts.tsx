import type { Group } from '@homeed/shared/api/community';
import { dayOf, formatDay, timeOf } from '@homeed/shared/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

export function GroupFacts({ group }: { group: Group & { distanceKm?: number } }): ReactElement {
  const { t } = useTranslation();
  const { startsAt, distanceKm } = group;
  const when =
    startsAt &&
    t('community.groups.when', { day: formatDay(dayOf(startsAt)), time: timeOf(startsAt) });
  return (
    <>
      <Text variant="caption" colour="quiet">
        {[group.placeName, when].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="xs" wrap>
        <Pill tone="accent" label={t(`community.groups.kinds.${group.kind}`)} />
        {distanceKm !== undefined && (
          <Pill
            label={t('community.groups.distance', { km: Math.max(1, Math.round(distanceKm)) })}
          />
        )}
        <Pill label={t('community.groups.members', { count: group.memberCount })} />
        {group.joined && <Pill tone="success" icon="check" label={t('community.groups.joined')} />}
      </Row>
    </>
  );
}
