import { stageOf, type Stage } from '@homeed/shared/moments/progress';
import { MAX_AI_RETRIES, type Moment } from '@homeed/shared/records/moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useMomentActions } from '@/hooks/useMomentActions';
import { useStyles, useTheme, type Theme } from '@/theme';
import type { ColourName } from '@/theme/colours';

type Look = [icon: IconName, colour: ColourName];

const STAGE_LOOKS: Record<Exclude<Stage, 'failed'> | 'queued', Look> = {
  queued: ['schedule', 'quiet'],
  waiting: ['auto-awesome', 'accent'],
  outOfRetries: ['error-outline', 'warning'],
  needsSubject: ['help-outline', 'warning'],
  draft: ['radio-button-unchecked', 'accent'],
  approved: ['check-circle', 'success'],
};

const SYNC_LOOKS: Record<Moment['syncState'], Look> = {
  local: ['smartphone', 'quiet'],
  uploading: ['cloud-upload', 'quiet'],
  synced: ['cloud-done', 'quiet'],
  error: ['sync-problem', 'danger'],
};

function Marker({ look: [icon, colour], label }: { look: Look; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} colour={colour} />
      <Text variant={colour === 'quiet' ? 'small' : 'tag'} colour={colour}>
        {label}
      </Text>
    </Row>
  );
}

/** Whether the write-up cannot start because the server has not got the moment yet. */
export const isHeldUp = ({ syncState }: Moment): boolean =>
  syncState === 'local' || syncState === 'error';

/** Nothing for a failed write-up, which has `RetryWriteUp`. */
export function StageMarker({ moment }: { moment: Moment }): ReactElement | null {
  const { t } = useTranslation();
  const stage = stageOf(moment);
  if (stage === 'failed') return null;
  const shown = stage === 'waiting' && isHeldUp(moment) ? 'queued' : stage;
  return <Marker look={STAGE_LOOKS[shown]} label={t(`moments.stage.${shown}`)} />;
}

export function SyncMarker({ moment: { syncState } }: { moment: Moment }): ReactElement {
  const { t } = useTranslation();
  return <Marker look={SYNC_LOOKS[syncState]} label={t(`moments.sync.${syncState}`)} />;
}

export function RetryWriteUp({
  moment,
  style,
}: {
  moment: Moment;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles(createStyles);
  const { retryWriteUp } = useMomentActions();
  const [busy, setBusy] = useState(false);
  const retry = async (): Promise<void> => {
    setBusy(true);
    await retryWriteUp(moment);
    setBusy(false);
  };
  return (
    <Touchable
      disabled={busy}
      aria-busy={busy}
      onPress={() => void retry()}
      style={[styles.retry, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={colours.warning} />
      ) : (
        <Icon name="refresh" size={20} colour="warning" />
      )}
      <Column gap="none" fill>
        <Text variant="label" colour="warning">
          {t('moments.stage.failed')}
        </Text>
        <Text variant="small" colour="warning">
          {t('moments.writeUp.retriesLeft', { count: MAX_AI_RETRIES - moment.aiRetries })}
        </Text>
      </Column>
    </Touchable>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    retry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      padding: space.md,
      borderRadius: radius.md,
      backgroundColor: colours.warningTint,
    },
  });
