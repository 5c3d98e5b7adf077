import { stageOf } from '@homeed/shared/moments/progress';
import { tagsOf } from '@homeed/shared/moments/tags';
import type { Moment } from '@homeed/shared/records/moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { editorTitle } from '@/components/moments/labels';
import { Narrative } from '@/components/moments/Narrative';
import { NeedsSubject } from '@/components/moments/NeedsSubject';
import { SubjectChips } from '@/components/moments/SubjectChips';
import { TagRow } from '@/components/moments/TagRow';
import { useMomentActions } from '@/hooks/useMomentActions';
import type { Part } from './useMoment';

interface WriteUpProps {
  moment: Moment;
  onEdit: (part: Part) => void;
}

/** The narrative and its subjects, with whatever they still need from the parent. */
export function WriteUp({ moment, onEdit }: WriteUpProps): ReactElement {
  const { t } = useTranslation();
  const tags = tagsOf(moment);
  const asksForLine = stageOf(moment) === 'needsSubject' && moment.narrativeBy !== 'parent';
  return (
    <>
      {asksForLine && <NeedsSubject moment={moment} onAddLine={() => onEdit('text')} />}
      {!asksForLine && !moment.text && (
        <Button
          compact
          variant="neutral"
          icon="edit"
          label={editorTitle(moment, 'text')}
          onPress={() => onEdit('text')}
        />
      )}
      <SectionHeader
        title={t('moments.writeUp.title')}
        actionLabel={editorTitle(moment, 'narrative')}
        onAction={() => onEdit('narrative')}
      />
      <Narrative moment={moment} />
      <DisplacedWording moment={moment} />
      {!asksForLine && (
        <>
          <SectionHeader
            title={t('moments.tags.title')}
            actionLabel={t('moments.tags.choose')}
            onAction={() => onEdit('subjects')}
          />
          {tags.map((tag) => (
            <TagRow key={tag.subject} tag={tag} by={moment.subjectsBy} />
          ))}
          {!moment.approved && (
            <SubjectChips
              key={moment.subjectsBy === null ? 'untagged' : 'tagged'}
              moment={moment}
            />
          )}
        </>
      )}
    </>
  );
}

function DisplacedWording({ moment }: { moment: Moment }): ReactElement | null {
  const { t } = useTranslation();
  const { change } = useMomentActions();
  const { displacedNarrative, narrative } = moment;
  if (!displacedNarrative) return null;
  // Swapping the two loses neither.
  const swap = { narrative: displacedNarrative, displacedNarrative: narrative };
  return (
    <Notice tone="warning" icon="people-outline" message={t('moments.writeUp.displaced')}>
      <Text selectable>{displacedNarrative}</Text>
      <Row wrap>
        <Button
          compact
          variant="neutral"
          label={t('moments.writeUp.useDisplaced')}
          onPress={() => change(moment, swap)}
        />
        <Button
          compact
          variant="neutral"
          label={t('moments.writeUp.dismissDisplaced')}
          onPress={() => change(moment, { displacedNarrative: null })}
        />
      </Row>
    </Notice>
  );
}
