import { certaintyOf } from '@homeed/shared/moments/progress';
import type { Moment, SubjectTag } from '@homeed/shared/records/moment';
import { SUBJECT_NAMES } from '@homeed/shared/subjects';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/Icon';
import { SUBJECT_ICONS } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/theme';

/** A subject with its topic, how sure the tag is, and the words that led to it. */
export function TagRow({ tag, by }: { tag: SubjectTag; by: Moment['subjectsBy'] }): ReactElement {
  const { t } = useTranslation();
  const { subjects } = useTheme();
  const certainty = certaintyOf(tag, by);
  const words = tag.why?.map((word) => t('moments.tags.quoted', { word })).join(', ');
  return (
    <Row gap="md" align="flex-start">
      <IconTile name={SUBJECT_ICONS[tag.subject]} swatch={subjects[tag.subject]} />
      <Column gap="none" fill justify="center" style={{ minHeight: 40 }}>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="strong">{SUBJECT_NAMES[tag.subject]}</Text>
          <Text
            variant="tag"
            colour={certainty === 'unsure' || certainty === 'guess' ? 'warning' : 'quiet'}
          >
            {t(`moments.certainty.${certainty}`)}
          </Text>
        </Row>
        {tag.topic ? (
          <Text variant="caption">{tag.topic.charAt(0).toUpperCase() + tag.topic.slice(1)}</Text>
        ) : null}
        {words ? (
          <Text variant="caption" colour="quiet">
            {t('moments.tags.why', { words })}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
