import { dayOf, formatDay } from '@homeed/shared/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFamily, useIsLapsed } from '@/hooks/queries/family';

const TONES = { trial: 'accent', active: 'success', lapsed: 'warning' } as const;

export function PlanSummary(): ReactElement {
  const { t } = useTranslation();
  const { subscriptionState, trialEndsAt } = useFamily();
  const state = useIsLapsed() ? 'lapsed' : subscriptionState;
  const daysLeft = Math.max(1, Math.round((Date.parse(trialEndsAt) - Date.now()) / 86_400_000));
  return (
    <>
      <Row justify="space-between" wrap>
        <Text variant="strong">{t('family.plan.title')}</Text>
        <Pill label={t(`family.plan.states.${state}`)} tone={TONES[state]} />
      </Row>
      <Text variant="caption" colour="quiet">
        {state === 'trial'
          ? t('family.plan.trialEnds', { count: daysLeft, day: formatDay(dayOf(trialEndsAt)) })
          : t(`family.plan.${state}`)}
      </Text>
    </>
  );
}
