import { MAX_VOICE_SECONDS } from '@homeed/shared/records/moment';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { PermissionDenied } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { clockLabel } from '@/components/moments/labels';
import { useStyles, type Theme } from '@/theme';
import { LEVELS_SHOWN, type VoiceNote } from './useVoiceNote';

const WARN_FROM_SECONDS = 30;
const WAVE_HEIGHT = 72;

/** A phone that locked itself would end the recording. */
function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function VoicePane({ voice }: { voice: VoiceNote }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (voice.status === 'denied') {
    return (
      <PermissionDenied
        icon="mic-off"
        title={t('moments.voice.deniedTitle')}
        message={t('moments.voice.deniedMessage')}
      >
        <Button variant="plain" label={t('common.retry')} onPress={voice.start} />
      </PermissionDenied>
    );
  }
  const recording = voice.status === 'recording';
  const left = Math.ceil(MAX_VOICE_SECONDS - voice.seconds);
  const ending = recording && left <= WARN_FROM_SECONDS;
  const action = t(recording ? 'moments.voice.stop' : 'moments.voice.start');
  return (
    <>
      {recording && Platform.OS !== 'web' && <StayAwake />}
      {voice.problem && <Notice tone="danger" message={voice.problem} />}
      <Column gap="xl" align="center" justify="center" style={styles.stage}>
        <Column gap="xs" align="center">
          <Text role="timer" variant="display" maxFontSizeMultiplier={1.4} style={styles.clock}>
            {clockLabel(voice.take?.seconds ?? voice.seconds)}
          </Text>
          <Text variant="caption" colour={ending ? 'warning' : 'quiet'} centred>
            {ending
              ? t('moments.voice.ending', { seconds: left })
              : t(recording ? 'moments.voice.recording' : 'moments.voice.hint')}
          </Text>
        </Column>
        <Row aria-hidden gap="xs" style={styles.wave}>
          {Array.from({ length: LEVELS_SHOWN }, (_, index) => {
            const level = voice.levels.at(index - LEVELS_SHOWN);
            return (
              <View
                key={index}
                style={[
                  styles.bar,
                  level !== undefined && styles.heard,
                  { height: 4 + (level ?? 0) ** 2 * (WAVE_HEIGHT - 4) },
                ]}
              />
            );
          })}
        </Row>
      </Column>
      {voice.status !== 'recorded' && (
        <Touchable
          aria-label={action}
          onPress={() => void (recording ? voice.stop() : voice.start())}
          style={styles.control}
        >
          <View style={[styles.halo, recording && styles.liveHalo]}>
            <View style={[styles.disc, recording && styles.liveDisc]}>
              <Icon name={recording ? 'stop' : 'mic'} size={40} colour="onAccent" />
            </View>
          </View>
          <Text variant="strong" centred>
            {action}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    stage: { flexGrow: 1 },
    clock: { fontSize: 56, lineHeight: 64, letterSpacing: -1.5, fontVariant: ['tabular-nums'] },
    wave: { height: WAVE_HEIGHT },
    bar: { width: 3, borderRadius: 2, backgroundColor: colours.accentTint },
    heard: { backgroundColor: colours.accentBright },
    control: { alignSelf: 'center', alignItems: 'center', gap: 2, marginBottom: space.xl },
    halo: {
      padding: space.md,
      marginBottom: space.sm,
      borderRadius: radius.round,
      backgroundColor: colours.accentTint,
    },
    liveHalo: { backgroundColor: colours.dangerTint },
    disc: {
      width: 88,
      height: 88,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colours.accent,
    },
    liveDisc: { backgroundColor: colours.danger },
  });
