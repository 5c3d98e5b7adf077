import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { NearbyGroups } from './NearbyGroups';
import { ThreadList } from './ThreadList';
import { useArea } from './useArea';

const SEGMENTS = ['groups', 'chats'] as const;

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { gate } = useSubscribeGate();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('groups');
  const area = useArea();
  const { spot } = area;
  return (
    <Screen
      title={t('community.title')}
      actions={
        <IconButton
          icon="block"
          colour="quiet"
          label={t('community.blocks.title')}
          onPress={() => navigate('BlockedParents')}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('community.title')}
          options={SEGMENTS.map((value) => ({ value, label: t(`community.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      }
      footer={
        segment === 'groups' &&
        spot && (
          <Button
            icon="add"
            label={t('community.groups.add')}
            onPress={gate(() =>
              navigate('NewGroup', { lat: String(spot.lat), lng: String(spot.lng) }),
            )}
          />
        )
      }
    >
      {segment === 'groups' ? <NearbyGroups area={area} /> : <ThreadList />}
    </Screen>
  );
}
