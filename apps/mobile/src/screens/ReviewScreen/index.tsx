import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChildFilter } from '@/components/common/ChildPickers';
import { List, Screen } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { WordingSheet } from '@/components/moments/WordingSheet';
import { useChildren } from '@/hooks/queries/family';
import type { ScreenProps } from '@/navigation/types';
import { useTheme } from '@/theme';
import { ReviewCard } from './ReviewCard';
import { useReview } from './useReview';
import { WordlessPhotos } from './WordlessPhotos';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { tones, space } = useTheme();
  const navigation = useNavigation();
  const review = useReview(route.params);
  const { queue, confident, wordless } = review;
  const hasSiblings = useChildren().length > 1;
  const caughtUp = (
    <EmptyState
      icon="done-all"
      swatch={tones.success}
      title={t('moments.review.empty')}
      message={t('moments.review.emptyHint')}
      action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
    />
  );
  return (
    <Screen
      scroll={false}
      title={t('moments.review.title')}
      subtitle={review.total > 0 ? t('moments.review.left', { count: review.total }) : undefined}
      toolbar={hasSiblings && <ChildFilter value={review.childId} onChange={review.setChildId} />}
      footer={
        confident.length > 0 && (
          <Button
            icon="done-all"
            label={t('moments.review.approveConfident', { count: confident.length })}
            onPress={review.approveConfident}
          />
        )
      }
    >
      <QueryView query={queue} empty={caughtUp}>
        {(moments) => (
          <List
            data={moments}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ReviewCard
                moment={item}
                brief={wordless.length > 0}
                onEdit={(wording) => review.edit(item, wording)}
              />
            )}
            ListHeaderComponent={wordless.length > 0 ? <WordlessPhotos photos={wordless} /> : null}
            initialNumToRender={4}
            windowSize={5}
            onEndReached={() =>
              void (queue.hasNextPage && queue.fetchNextPage({ cancelRefetch: false }))
            }
            contentContainerStyle={{ gap: space.lg }}
          />
        )}
      </QueryView>
      {review.editing && <WordingSheet {...review.editing} onClose={review.closeEditor} />}
    </Screen>
  );
}
