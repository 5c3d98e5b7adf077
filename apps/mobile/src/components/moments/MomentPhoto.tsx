import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useMediaUri } from '@/hooks/queries/media';
import { useStyles, type Theme } from '@/theme';

const SHAPES = { tallest: 3 / 4, widest: 2, usual: 4 / 3 };

interface MomentPhotoProps {
  mediaKey: string | null;
  /** Takes the photo's own shape, within reason, where the default is to fill the frame. */
  whole?: boolean;
  /** Too small for words. */
  thumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MomentPhoto({ mediaKey, whole, thumbnail, style }: MomentPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { data: uri, isError } = useMediaUri(mediaKey);
  const [shape, setShape] = useState(SHAPES.usual);
  const aspectRatio = Math.min(SHAPES.widest, Math.max(SHAPES.tallest, shape));
  return (
    <View style={[styles.frame, whole && { aspectRatio }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={t('moments.photo.label')}
          contentFit={whole ? 'contain' : 'cover'}
          // A copy on disk would outlive a deleted moment.
          cachePolicy="memory"
          recyclingKey={mediaKey}
          onLoad={
            whole
              ? ({ source }) => setShape(source.width / source.height || SHAPES.usual)
              : undefined
          }
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? 'cloud-off' : 'image'} colour="outline" />
      )}
      {!uri && isError && !thumbnail && (
        <Text variant="small" colour="quiet" centred>
          {t('moments.photo.missing')}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colours, space }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      overflow: 'hidden',
      backgroundColor: colours.sunken,
    },
  });
