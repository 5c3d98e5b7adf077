import { RADIUS_KM, searchGroups } from '@homeed/shared/api/community';
import type { Spot } from '@homeed/shared/moments/places';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ChoiceChips } from '@/components/common/Chips';
import {
  EmptyState,
  LoadingView,
  PermissionDenied,
  QueryView,
} from '@/components/common/StateViews';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { GroupFacts } from '@/components/community/GroupFacts';
import { useCommunity } from '@/hooks/queries/community';
import { useTheme } from '@/theme';
import type { Area } from './useArea';

function Results(query: Spot & { radiusKm: number }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { colours, tones } = useTheme();
  return (
    <QueryView query={useCommunity(searchGroups, { query })}>
      {({ groups }) =>
        groups.length === 0 ? (
          <EmptyState
            icon="groups"
            title={t('community.groups.none')}
            message={t('community.groups.noneHint')}
          />
        ) : (
          groups.map((group) => (
            <Card
              key={group.id}
              edge={group.kind === 'event' ? tones.warning.solid : colours.accentBright}
              onPress={() => navigate('Group', { id: group.id })}
            >
              <Text variant="strong">{group.title}</Text>
              <GroupFacts group={group} />
            </Card>
          ))
        )
      }
    </QueryView>
  );
}

function AreaResults({ locating, spot, radiusKm }: Area): ReactElement {
  const { t } = useTranslation();
  if (locating) return <LoadingView />;
  if (spot) return <Results {...spot} radiusKm={radiusKm} />;
  if (spot === null)
    return (
      <PermissionDenied
        icon="location-off"
        title={t('community.area.unknown')}
        message={t('community.area.unknownHint')}
      />
    );
  return (
    <EmptyState
      icon="near-me"
      title={t('community.area.choose')}
      message={t('community.area.chooseHint')}
    />
  );
}

export function NearbyGroups({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceChips
        scroll
        label={t('community.area.label')}
        options={area.options}
        value={area.chosen}
        onChange={area.choose}
      />
      <Stepper
        label={t('community.area.radius')}
        min={RADIUS_KM.min}
        max={RADIUS_KM.max}
        step={5}
        format={(km) => t('community.area.km', { km })}
        value={area.radiusKm}
        onChange={area.setRadiusKm}
      />
      <AreaResults {...area} />
    </>
  );
}
