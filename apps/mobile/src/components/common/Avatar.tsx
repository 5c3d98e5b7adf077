import { AVATARS } from '@homeed/shared/avatars';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/theme';
import { AVATAR_FACES } from './avatarFaces';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A child's picture. Without one that we can draw, the name's initial is shown. */
  avatar?: string;
  size?: number;
}

/** Decorative: show or announce the name beside it. */
export function Avatar({ name, avatar, size = 40 }: AvatarProps): ReactElement {
  const { colours } = useTheme();
  const known = AVATARS.find((candidate) => candidate === avatar);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colours.accentTint,
      }}
    >
      {known ? (
        <Svg width={size} height={size} viewBox="0 0 64 64">
          <Circle cx={32} cy={32} r={32} fill={AVATAR_FACES[known].ground} />
          {AVATAR_FACES[known].face}
        </Svg>
      ) : (
        <Text
          variant="heading"
          colour="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {[...name.trim()][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
