import { stageOf } from '@homeed/shared/moments/progress';
import { accountOf, type Moment } from '@homeed/shared/records/moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { isHeldUp, RetryWriteUp } from './MomentState';

/** The write-up in full, with its curriculum sentences set apart; or why there is none. */
export function Narrative({ moment }: { moment: Moment }): ReactElement {
  const { t } = useTranslation();
  const stage = stageOf(moment);
  const account = accountOf(moment);
  const link = moment.narrative?.slice(moment.accountLength ?? Infinity).trim();
  return (
    <Column gap="sm" testID="narrative">
      {account ? <Text selectable>{account}</Text> : null}
      {link ? (
        <Text selectable variant="caption" colour="quiet">
          {link}
        </Text>
      ) : null}
      {stage === 'failed' && <RetryWriteUp moment={moment} />}
      {stage === 'outOfRetries' && (
        <Notice tone="warning" message={t('moments.writeUp.outOfRetries')} />
      )}
      {stage === 'waiting' && !moment.narrative && (
        <Notice
          tone={isHeldUp(moment) ? 'neutral' : 'accent'}
          icon={isHeldUp(moment) ? 'schedule' : 'auto-awesome'}
          message={t(isHeldUp(moment) ? 'moments.writeUp.queued' : 'moments.writeUp.waiting')}
        />
      )}
    </Column>
  );
}
