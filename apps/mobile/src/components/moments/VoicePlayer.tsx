import type { Moment } from '@homeed/shared/records/moment';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showError } from '@/components/common/toast';
import { usePlayer } from '@/device/player';
import { useMediaUri } from '@/hooks/queries/media';
import { useStyles, type Theme } from '@/theme';
import { clockLabel } from './labels';

const REWIND_SECONDS = 10;

export function VoicePlayer({ moment }: { moment: Moment }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { data: uri, isError } = useMediaUri(moment.mediaKey, 'm4a');
  // Unmounting the controls is what stops the sound when another screen opens.
  const focused = useIsFocused();
  if (isError)
    return <Notice tone="neutral" icon="cloud-off" message={t('moments.voice.missing')} />;
  return (
    <Row gap="md" style={styles.player}>
      {uri && focused && <Controls uri={uri} length={moment.durationSec ?? 0} />}
    </Row>
  );
}

function Controls({ uri, length }: { uri: string; length: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { playing, seconds, toggle, seek } = usePlayer(uri);
  const share = length > 0 ? Math.min(1, seconds / length) : 0;
  return (
    <>
      <IconButton
        variant="primary"
        icon={playing ? 'pause' : 'play-arrow'}
        label={t(playing ? 'moments.voice.pause' : 'moments.voice.play')}
        onPress={() => toggle().catch(showError)}
      />
      <Column gap="sm" fill>
        <View style={styles.track}>
          <View style={[styles.played, { width: `${share * 100}%` }]} />
        </View>
        <Text variant="tag" colour="accent">
          {t('moments.voice.progress', {
            position: clockLabel(seconds),
            length: clockLabel(length),
          })}
        </Text>
      </Column>
      <IconButton
        icon="replay-10"
        colour="accent"
        label={t('moments.voice.rewind')}
        onPress={() => seek(Math.max(0, seconds - REWIND_SECONDS)).catch(showError)}
      />
    </>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    player: {
      minHeight: 68,
      padding: space.md,
      borderRadius: radius.lg,
      backgroundColor: colours.accentTint,
    },
    track: {
      height: 6,
      marginTop: space.sm,
      borderRadius: 3,
      overflow: 'hidden',
      backgroundColor: colours.page,
    },
    played: { height: 6, backgroundColor: colours.accentBright },
  });
