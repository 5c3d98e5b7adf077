import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { PlanSummary } from '@/components/family/PlanSummary';
import { useMe } from '@/hooks/queries/family';

export function FamilyPlanCard(): ReactElement | null {
  const navigation = useNavigation();
  if (useMe().role !== 'owner') return null;
  return (
    <Card onPress={() => navigation.navigate('Subscription')}>
      <PlanSummary />
    </Card>
  );
}
