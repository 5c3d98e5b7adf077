import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { PlanSummary } from '@/components/family/PlanSummary';
import { useMe } from '@/hooks/queries/family';
import { useSubscription } from './useSubscription';

function Controls(): ReactElement {
  const { t } = useTranslation();
  const { state, action } = useSubscription();
  const running = action.isPending ? action.variables : null;
  return (
    <QueryView query={state}>
      {({ subscriptionState, offer }) =>
        subscriptionState !== 'active' && (
          <>
            <Notice
              message={t(offer === 'test' ? 'family.plan.testNotice' : 'family.plan.byOperator')}
            />
            <ErrorNotice error={action.error} />
            {offer === 'test' && (
              <Button
                label={t('family.plan.testPurchase')}
                busy={running === 'purchase'}
                onPress={() => action.mutate('purchase')}
              />
            )}
            <Button
              variant="plain"
              label={t('family.plan.restore')}
              busy={running === 'restore'}
              onPress={() => action.mutate('restore')}
            />
          </>
        )
      }
    </QueryView>
  );
}

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useMe().role === 'owner';
  return (
    <Screen title={t('family.plan.title')}>
      <Card>
        <PlanSummary />
      </Card>
      <Text colour="quiet">{t('family.plan.promise')}</Text>
      {isOwner ? <Controls /> : <Notice message={t('family.plan.ownerOnly')} />}
    </Screen>
  );
}
