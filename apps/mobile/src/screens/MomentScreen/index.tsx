import { dayOf, timeOf } from '@homeed/shared/days';
import { placeLabel } from '@homeed/shared/moments/places';
import { canApprove } from '@homeed/shared/moments/progress';
import type { Moment } from '@homeed/shared/records/moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { longDay, useChildNames, whenLabel } from '@/components/moments/labels';
import { MomentPhoto } from '@/components/moments/MomentPhoto';
import { SyncMarker } from '@/components/moments/MomentState';
import { OriginalWords } from '@/components/moments/OriginalWords';
import { VoicePlayer } from '@/components/moments/VoicePlayer';
import { useRecord } from '@/hooks/queries/records';
import type { ScreenProps } from '@/navigation/types';
import { RADIUS } from '@/theme/spacing';
import { Editor } from './Editor';
import { SyncProblem } from './SyncProblem';
import { useMoment } from './useMoment';
import { WriteUp } from './WriteUp';

export function MomentScreen({ route }: ScreenProps<'Moment'>): ReactElement {
  const { t } = useTranslation();
  const query = useRecord('moments', route.params?.id);
  if (query.data) return <MomentPage key={query.data.id} moment={query.data} />;
  const gone = (
    <EmptyState
      icon="search-off"
      title={t('moments.detail.gone')}
      message={t('moments.detail.goneHint')}
    />
  );
  return (
    <Screen title={t('moments.detail.title')}>
      <QueryView query={query} empty={gone}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function MomentPage({ moment }: { moment: Moment }): ReactElement {
  const { t } = useTranslation();
  const { actions, editing, edit, closeEditor, remove } = useMoment(moment);
  const names = useChildNames(moment);
  const when = t('moments.detail.at', {
    day: longDay(dayOf(moment.capturedAt)),
    time: timeOf(moment.capturedAt),
  });
  const star = (
    <IconButton
      icon={moment.starred ? 'star' : 'star-outline'}
      colour={moment.starred ? 'star' : 'text'}
      label={t(moment.starred ? 'moments.detail.unstar' : 'moments.detail.star')}
      onPress={() => actions.change(moment, { starred: !moment.starred })}
    />
  );
  const footer = moment.approved ? (
    <Row>
      <Icon name="check-circle" colour="success" />
      <Text variant="strong" colour="success" style={{ flex: 1 }}>
        {t('moments.detail.approved')}
      </Text>
      <Button
        compact
        variant="neutral"
        label={t('common.undo')}
        aria-label={t('moments.detail.unapprove')}
        onPress={() => actions.change(moment, { approved: false })}
      />
    </Row>
  ) : (
    <Button
      icon="check"
      label={t('moments.detail.approve')}
      disabled={!canApprove(moment)}
      onPress={() => actions.approve([moment])}
    />
  );
  return (
    <Screen
      title={names || t('moments.detail.title')}
      subtitle={whenLabel(moment)}
      actions={star}
      footer={footer}
    >
      <SyncProblem moment={moment} />
      {moment.kind === 'photo' && (
        <MomentPhoto whole mediaKey={moment.mediaKey} style={{ borderRadius: RADIUS.lg }} />
      )}
      {moment.kind === 'voice' && <VoicePlayer moment={moment} />}
      <OriginalWords moment={moment} onEdit={edit} />
      <WriteUp moment={moment} onEdit={edit} />
      <RowGroup title={t('moments.detail.details')}>
        <ListRow
          icon="schedule"
          title={t('moments.detail.when')}
          subtitle={when}
          onPress={() => edit('when')}
        />
        <ListRow
          icon="place"
          title={t('moments.detail.where')}
          subtitle={placeLabel(moment) ?? t('moments.detail.noPlace')}
          onPress={() => edit('place')}
        />
        <ListRow
          icon="face"
          title={t('moments.detail.who')}
          subtitle={names}
          onPress={() => edit('children')}
        />
        {moment.childIds.length > 1 && (
          <ListRow
            icon="call-split"
            title={t('moments.detail.split')}
            subtitle={t('moments.detail.splitHint')}
            onPress={() => actions.split(moment)}
          />
        )}
      </RowGroup>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('moments.detail.delete')}
        onPress={remove}
      />
      <Column align="center">
        <SyncMarker moment={moment} />
      </Column>
      {editing && <Editor {...editing} onClose={closeEditor} />}
    </Screen>
  );
}
