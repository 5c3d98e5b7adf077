import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Shelf } from '@/components/common/Shelf';
import { Column, Row } from '@/components/common/Stack';
import { LoadingView, PermissionDenied } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { whenLabel } from '@/components/moments/labels';
import { useStyles, useTheme, type Theme } from '@/theme';
import type { PhotoTray } from './usePhotoTray';

export function PhotoPane({ tray }: { tray: PhotoTray }): ReactElement {
  const { t } = useTranslation();
  const isEmpty = tray.photos.length === 0;
  return (
    <>
      {tray.problems.map((problem, index) => (
        <Notice key={index} tone="danger" message={problem} />
      ))}
      {!isEmpty && <Previews tray={tray} />}
      {tray.preparing && <LoadingView message={t('moments.photo.preparing')} />}
      {tray.denied && (
        <PermissionDenied
          icon="no-photography"
          title={t('moments.photo.deniedTitle')}
          message={t('moments.photo.deniedMessage')}
        />
      )}
      {!tray.preparing &&
        (isEmpty ? (
          <Sources tray={tray} />
        ) : (
          <Row>
            <Button
              compact
              variant="neutral"
              icon="photo-camera"
              label={t('moments.photo.another')}
              onPress={() => tray.add('camera')}
              style={{ flex: 1 }}
            />
            <Button
              compact
              variant="neutral"
              icon="photo-library"
              label={t('moments.photo.more')}
              onPress={() => tray.add('gallery')}
              style={{ flex: 1 }}
            />
          </Row>
        ))}
    </>
  );
}

function Sources({ tray }: { tray: PhotoTray }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <>
      {!tray.denied && (
        <Card
          variant="tinted"
          label={t('moments.photo.take')}
          onPress={() => tray.add('camera')}
          style={styles.camera}
        >
          <IconTile
            name="photo-camera"
            size={72}
            swatch={{ solid: colours.accent, tint: colours.accent, text: colours.onAccent }}
          />
          <Text variant="heading" colour="accent" centred>
            {t('moments.photo.take')}
          </Text>
        </Card>
      )}
      <Card padded={false}>
        <ListRow
          icon="photo-library"
          title={t('moments.photo.choose')}
          subtitle={t('moments.photo.chooseHint')}
          onPress={() => tray.add('gallery')}
        />
      </Card>
    </>
  );
}

function Previews({ tray }: { tray: PhotoTray }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const alone = tray.photos.length === 1;
  const previews = tray.photos.map((photo, index) => (
    <Column key={photo.uri} gap="xs" style={!alone && styles.oneOfMany}>
      <View style={[styles.frame, alone && styles.alone]}>
        <Image
          source={{ uri: photo.uri }}
          cachePolicy="memory"
          accessibilityLabel={t('moments.photo.picked', { number: index + 1 })}
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          variant="neutral"
          icon="close"
          label={t('moments.photo.remove', { number: index + 1 })}
          onPress={() => tray.remove(photo)}
          style={styles.remove}
        />
      </View>
      <Text variant="small" colour="quiet">
        {photo.takenAt ? whenLabel({ capturedAt: photo.takenAt }) : t('moments.photo.undated')}
      </Text>
    </Column>
  ));
  return alone ? <>{previews}</> : <Shelf>{previews}</Shelf>;
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    camera: {
      minHeight: 260,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.lg,
      borderRadius: radius.xl,
    },
    oneOfMany: { width: 144 },
    frame: {
      aspectRatio: 4 / 5,
      borderRadius: radius.lg,
      overflow: 'hidden',
      backgroundColor: colours.sunken,
    },
    alone: { aspectRatio: 3 / 2 },
    remove: { position: 'absolute', top: space.xs, right: space.xs },
  });
