import { timeOf } from '@homeed/shared/days';
import { placeLabel } from '@homeed/shared/moments/places';
import { heardNoSpeech, stageOf, summaryOf } from '@homeed/shared/moments/progress';
import { subjectsOf } from '@homeed/shared/moments/tags';
import type { Moment } from '@homeed/shared/records/moment';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill, SubjectPill } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useChildren } from '@/hooks/queries/family';
import { useTheme } from '@/theme';
import { SPACE } from '@/theme/spacing';
import { clockLabel, useChildNames } from './labels';
import { MomentPhoto } from './MomentPhoto';
import { RetryWriteUp, StageMarker, SyncMarker } from './MomentState';

/** The colour of a moment's main subject, for the edge of its card. */
export function useEdgeColour(moment: Moment): string {
  const { subjects, colours } = useTheme();
  const [main] = subjectsOf(moment);
  return main ? subjects[main].solid : colours.line;
}

export const MomentCard = memo(function MomentCard({ moment }: { moment: Moment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useChildNames(moment);
  const hasSiblings = useChildren().length > 1;
  const subjects = subjectsOf(moment);
  const isVoice = moment.kind === 'voice';
  const words = summaryOf(moment);
  const heading = [timeOf(moment.capturedAt), hasSiblings && names, placeLabel(moment)];
  return (
    <Card padded={false} edge={useEdgeColour(moment)} testID="moment-card">
      <Touchable onPress={() => navigation.navigate('Moment', { id: moment.id })}>
        {moment.kind === 'photo' && <MomentPhoto mediaKey={moment.mediaKey} style={styles.photo} />}
        <Column gap="sm" style={styles.body}>
          <Row>
            <Text variant="small" colour="quiet" numberOfLines={1} style={styles.heading}>
              {heading.filter(Boolean).join(' · ')}
            </Text>
            {moment.starred && (
              <View role="img" aria-label={t('moments.detail.starred')}>
                <Icon name="star" size={16} colour="star" />
              </View>
            )}
          </Row>
          {words ? <Text numberOfLines={3}>{words}</Text> : null}
          {!words && isVoice && (
            <Text colour="quiet">
              {t(heardNoSpeech(moment) ? 'moments.voice.noSpeech' : 'moments.voiceNote')}
            </Text>
          )}
          {(isVoice || subjects.length > 0) && (
            <Row wrap gap="xs">
              {isVoice && (
                <Pill
                  icon="mic"
                  label={
                    moment.durationSec ? clockLabel(moment.durationSec) : t('moments.kinds.voice')
                  }
                />
              )}
              {subjects.map((subject) => (
                <SubjectPill key={subject} subject={subject} />
              ))}
            </Row>
          )}
          <Row wrap justify="space-between" style={styles.states}>
            <StageMarker moment={moment} />
            <SyncMarker moment={moment} />
          </Row>
        </Column>
      </Touchable>
      {stageOf(moment) === 'failed' && <RetryWriteUp moment={moment} style={styles.retry} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
  body: { paddingVertical: 14, paddingRight: SPACE.lg, paddingLeft: SPACE.lg + SPACE.xs },
  heading: { flex: 1 },
  states: { marginTop: 2 },
  retry: { borderRadius: 0, paddingLeft: SPACE.lg + SPACE.xs },
});
