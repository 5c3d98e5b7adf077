import { isWordlessPhoto } from '@homeed/shared/moments/progress';
import type { Moment } from '@homeed/shared/records/moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useMomentActions } from '@/hooks/useMomentActions';
import { SubjectChips } from './SubjectChips';
import { UsualActivities } from './UsualActivities';

interface NeedsSubjectProps {
  moment: Moment;
  onAddLine: () => void;
  /** Leaves out the usual activities, where they are offered for many photos at once. */
  brief?: boolean;
}

/** Asks for a line where there was nothing to go on. */
export function NeedsSubject({ moment, onAddLine, brief }: NeedsSubjectProps): ReactElement {
  const { t } = useTranslation();
  const { describe } = useMomentActions();
  return (
    <Column>
      <Column gap="xs">
        <Row gap="xs">
          <Icon name="help-outline" size={20} colour="warning" />
          <Text role="heading" variant="strong" colour="warning">
            {t('moments.stage.needsSubject')}
          </Text>
        </Row>
        <Text variant="caption" colour="quiet">
          {t('moments.tags.needs')}
        </Text>
      </Column>
      {!brief && isWordlessPhoto(moment) && (
        <UsualActivities onPick={(line) => describe([moment], line)} />
      )}
      <Button
        compact
        variant="secondary"
        icon="edit"
        label={t('moments.original.addLine')}
        onPress={onAddLine}
      />
      <SubjectChips moment={moment} label={t('moments.tags.pick')} />
    </Column>
  );
}
