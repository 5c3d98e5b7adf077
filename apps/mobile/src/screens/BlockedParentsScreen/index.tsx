import { listBlocks, unblockMember } from '@homeed/shared/api/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { showError } from '@/components/common/toast';
import { useCommunity, useCommunityChange } from '@/hooks/queries/community';

export function BlockedParentsScreen(): ReactElement {
  const { t } = useTranslation();
  const change = useCommunityChange();
  return (
    <Screen title={t('community.blocks.title')}>
      <QueryView query={useCommunity(listBlocks)}>
        {({ members }) =>
          members.length === 0 ? (
            <EmptyState
              icon="block"
              title={t('community.blocks.none')}
              message={t('community.blocks.noneHint')}
            />
          ) : (
            <RowGroup>
              {members.map(({ id, displayName }) => (
                <ListRow
                  key={id}
                  icon="person"
                  title={displayName}
                  trailing={
                    <Button
                      compact
                      variant="secondary"
                      label={t('community.blocks.undo')}
                      onPress={() => change(unblockMember, { params: { id } }).catch(showError)}
                    />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Screen>
  );
}
