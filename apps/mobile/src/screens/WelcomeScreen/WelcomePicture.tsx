import { SUBJECT_NAMES } from '@homeed/shared/subjects';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { IconTile } from '@/components/common/Icon';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useStyles, useTheme, type Theme } from '@/theme';

const EXAMPLES = [
  { subject: 'science', icon: 'photo-camera', avatar: 'frog', tilt: '-3deg', shift: -8 },
  { subject: 'maths', icon: 'edit', avatar: 'fox', tilt: '2deg', shift: 8 },
  { subject: 'english', icon: 'mic', avatar: 'owl', tilt: '-1.5deg', shift: -4 },
] as const;

/** On a shorter screen the picture gives up two of its moments, to keep the buttons in view. */
const ROOMY_HEIGHT = 760;

/** Moments, as the diary would sort them. */
export function WelcomePicture(): ReactElement {
  const { t } = useTranslation();
  const { subjects } = useTheme();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const examples = height < ROOMY_HEIGHT ? EXAMPLES.slice(0, 1) : EXAMPLES;
  return (
    <LinearGradient
      colors={['#7656F5', '#5233C9']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.picture}
    >
      <View style={[styles.halo, styles.haloAbove]} />
      <View style={[styles.halo, styles.haloBelow]} />
      <Text variant="strong" centred style={styles.name}>
        {t('common.appName')}
      </Text>
      {examples.map(({ subject, icon, avatar, tilt, shift }) => (
        <View
          key={subject}
          aria-hidden
          style={[styles.moment, { transform: [{ translateX: shift }, { rotate: tilt }] }]}
        >
          <IconTile name={icon} swatch={subjects[subject]} />
          <Column gap="none" fill>
            <Text variant="tag" allowFontScaling={false} style={{ color: subjects[subject].text }}>
              {SUBJECT_NAMES[subject]}
            </Text>
            <Text variant="caption" allowFontScaling={false}>
              {t(`accounts.welcome.examples.${subject}`)}
            </Text>
          </Column>
          <Avatar name="" avatar={avatar} size={32} />
        </View>
      ))}
    </LinearGradient>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    picture: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.md,
      marginTop: space.lg,
      marginBottom: space.sm,
      padding: space.xl,
      borderRadius: 28,
      overflow: 'hidden',
      backgroundColor: '#6B4CE6',
    },
    halo: {
      position: 'absolute',
      width: 220,
      height: 220,
      borderRadius: 110,
      backgroundColor: 'rgba(255, 255, 255, 0.08)',
    },
    haloAbove: { top: -90, right: -120 },
    haloBelow: { bottom: -100, left: -70 },
    name: { color: '#FFFFFF', marginBottom: space.sm },
    moment: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      width: '100%',
      maxWidth: 320,
      padding: space.md,
      borderRadius: radius.lg,
      backgroundColor: colours.card,
      boxShadow: '0 8px 20px rgba(26, 16, 51, 0.22)',
    },
  });
