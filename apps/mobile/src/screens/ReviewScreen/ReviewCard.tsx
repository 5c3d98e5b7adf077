import { canApprove, stageOf } from '@homeed/shared/moments/progress';
import { tagsOf } from '@homeed/shared/moments/tags';
import type { Moment } from '@homeed/shared/records/moment';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { editorTitle, useChildNames, whenLabel, type Wording } from '@/components/moments/labels';
import { useEdgeColour } from '@/components/moments/MomentCard';
import { MomentPhoto } from '@/components/moments/MomentPhoto';
import { Narrative } from '@/components/moments/Narrative';
import { NeedsSubject } from '@/components/moments/NeedsSubject';
import { OriginalWords } from '@/components/moments/OriginalWords';
import { SubjectChips } from '@/components/moments/SubjectChips';
import { TagRow } from '@/components/moments/TagRow';
import { useMomentActions } from '@/hooks/useMomentActions';
import { RADIUS, SPACE } from '@/theme/spacing';

interface ReviewCardProps {
  moment: Moment;
  /** The usual activities are on offer above the list. */
  brief: boolean;
  onEdit: (wording: Wording) => void;
}

export function ReviewCard({ moment, brief, onEdit }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { approve } = useMomentActions();
  const names = useChildNames(moment);
  const tags = tagsOf(moment);
  const asksForLine = stageOf(moment) === 'needsSubject' && moment.narrativeBy !== 'parent';
  return (
    <Card edge={useEdgeColour(moment)} testID="review-card" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Moment', { id: moment.id })}
        style={styles.heading}
      >
        <Column gap="none" fill>
          <Text variant="strong">{names}</Text>
          <Text variant="small" colour="quiet">
            {whenLabel(moment)}
          </Text>
        </Column>
        <Icon name="chevron-right" size={22} colour="outline" />
      </Touchable>
      {moment.kind === 'photo' && <MomentPhoto mediaKey={moment.mediaKey} style={styles.photo} />}
      <OriginalWords moment={moment} />
      {asksForLine ? (
        <NeedsSubject moment={moment} brief={brief} onAddLine={() => onEdit('text')} />
      ) : (
        <>
          <Narrative moment={moment} />
          {tags.map((tag) => (
            <TagRow key={tag.subject} tag={tag} by={moment.subjectsBy} />
          ))}
          {moment.narrative && <SubjectChips moment={moment} />}
          <Row>
            <Button
              compact
              variant="neutral"
              icon="edit"
              label={moment.narrative ? t('common.edit') : editorTitle(moment, 'narrative')}
              onPress={() => onEdit('narrative')}
              style={styles.button}
            />
            {moment.narrative && (
              <Button
                compact
                variant="secondary"
                icon="check"
                label={t('moments.detail.approve')}
                disabled={!canApprove(moment)}
                onPress={() => approve([moment])}
                style={styles.button}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingTop: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.md },
  button: { flex: 1 },
});
