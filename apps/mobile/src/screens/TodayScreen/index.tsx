import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ChildSwitcher, firstName } from '@/components/common/ChildPickers';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Column } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { longDay } from '@/components/moments/labels';
import { MomentCard } from '@/components/moments/MomentCard';
import { TodayPlans } from '@/slots/TodayPlans';
import { TodayReading } from '@/slots/TodayReading';
import { SPACE } from '@/theme/spacing';
import { CaptureCard } from './CaptureCard';
import { useTodayScreen } from './useTodayScreen';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { day, greeting, child, moments, hasHistory, toReview, open } = useTodayScreen();
  const invitation = (
    <Card variant="raised" style={{ alignItems: 'center', padding: SPACE.xl }}>
      <IconTile name="auto-stories" size={52} />
      <Text variant="strong" centred>
        {t(hasHistory ? 'moments.today.firstToday' : 'moments.today.first')}
      </Text>
      <Text variant="caption" colour="quiet" centred>
        {t(hasHistory ? 'moments.today.firstTodayHint' : 'moments.today.firstHint')}
      </Text>
    </Card>
  );
  return (
    <Screen large title={greeting} subtitle={longDay(day)}>
      {child ? (
        <>
          <ChildSwitcher />
          <CaptureCard name={firstName(child)} onCapture={open.capture} />
          {toReview > 0 && (
            <Card padded={false}>
              <ListRow
                icon="task-alt"
                title={t('moments.today.toReview', { count: toReview })}
                subtitle={t('moments.today.toReviewHint')}
                onPress={open.review}
              />
            </Card>
          )}
          <SectionHeader
            title={t('moments.today.heading')}
            onAction={hasHistory ? open.diary : undefined}
          />
          <QueryView query={moments} empty={invitation}>
            {(list) => (
              <Column>
                {list.map((moment) => (
                  <MomentCard key={moment.id} moment={moment} />
                ))}
              </Column>
            )}
          </QueryView>
          <TodayPlans />
          <TodayReading />
        </>
      ) : (
        <EmptyState
          icon="child-care"
          title={t('moments.today.noChild')}
          action={{ label: t('moments.today.addChild'), onPress: open.newChild }}
        />
      )}
    </Screen>
  );
}
