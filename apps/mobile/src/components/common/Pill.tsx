import { SUBJECT_NAMES, type Subject } from '@homeed/shared/subjects';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import type { Swatch, Tone } from '@/theme/colours';
import { RADIUS, SPACE } from '@/theme/spacing';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const SUBJECT_ICONS: Record<Subject, IconName> = {
  english: 'menu-book',
  maths: 'calculate',
  science: 'science',
  art_design: 'palette',
  computing: 'computer',
  design_technology: 'handyman',
  geography: 'public',
  history: 'castle',
  languages: 'translate',
  music: 'music-note',
  pe: 'directions-run',
  pshe: 'favorite',
  re: 'self-improvement',
  citizenship: 'groups',
};

interface PillProps {
  label: string;
  tone?: Tone;
  swatch?: Swatch;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', swatch, icon }: PillProps): ReactElement {
  const { tones } = useTheme();
  const { tint, text } = swatch ?? tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} tint={text} />}
      <Text variant="tag" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

export function SubjectPill({ subject }: { subject: Subject }): ReactElement {
  const { subjects } = useTheme();
  return <Pill label={SUBJECT_NAMES[subject]} swatch={subjects[subject]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
