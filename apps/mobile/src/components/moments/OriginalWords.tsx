import { heardNoSpeech } from '@homeed/shared/moments/progress';
import type { Moment } from '@homeed/shared/records/moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useStyles, type Theme } from '@/theme';
import { editorTitle, type Wording } from './labels';

interface OriginalWordsProps {
  moment: Moment;
  /** Left out where the words are only shown, in a few lines. */
  onEdit?: (wording: Wording) => void;
}

/** What the parent typed or said, and any print read from the photo, to check the draft against. */
export function OriginalWords({ moment, onEdit }: OriginalWordsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const quote = (
    title: string,
    words: string,
    wording?: Wording,
    faint?: boolean,
  ): ReactElement => (
    <Row align="flex-start" style={styles.quote}>
      <Column gap="none" fill style={styles.words}>
        <Text variant="tag" colour="quiet">
          {title}
        </Text>
        <Text
          selectable
          variant="caption"
          colour={faint ? 'quiet' : 'text'}
          numberOfLines={onEdit && wording ? undefined : 6}
        >
          {words}
        </Text>
      </Column>
      {onEdit && wording && (
        <IconButton
          icon="edit"
          colour="quiet"
          label={editorTitle(moment, wording)}
          onPress={() => onEdit(wording)}
          style={styles.edit}
        />
      )}
    </Row>
  );
  const unheard = t(heardNoSpeech(moment) ? 'moments.voice.noSpeech' : 'moments.voice.listening');
  return (
    <>
      {moment.kind === 'voice' &&
        quote(
          t('moments.original.transcript'),
          moment.transcript || unheard,
          'transcript',
          !moment.transcript,
        )}
      {moment.text ? quote(t('moments.original.note'), moment.text, 'text') : null}
      {moment.photoText ? quote(t('moments.photo.printed'), moment.photoText) : null}
    </>
  );
}

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    quote: { padding: space.md, borderRadius: radius.md, backgroundColor: colours.sunken },
    words: { gap: 2 },
    edit: { margin: -space.sm, marginLeft: 0 },
  });
