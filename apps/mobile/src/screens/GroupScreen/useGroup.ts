import {
  blockMember,
  deleteGroup,
  getGroup,
  joinGroup,
  leaveGroup,
  type Group,
} from '@homeed/shared/api/community';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { confirm } from '@/components/common/dialogs';
import { showError } from '@/components/common/toast';
import { useCommunity, useCommunityChange } from '@/hooks/queries/community';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';

interface GroupActions {
  query: UseQueryResult<Group>;
  join: () => void;
  leave: () => Promise<void>;
  remove: (group: Group) => Promise<void>;
  blockOrganiser: (userId: string) => Promise<void>;
}

export function useGroup(id: string): GroupActions {
  const { goBack } = useNavigation();
  const { gate } = useSubscribeGate();
  const change = useCommunityChange();
  const params = { id };
  return {
    query: useCommunity(getGroup, { params }),
    join: gate(() => change(joinGroup, { params }).catch(showError)),
    leave: () => change(leaveGroup, { params }).catch(showError),
    remove: async ({ title }) => {
      const agreed = await confirm({
        title: t('community.groups.deleteTitle', { title }),
        message: t('community.groups.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (agreed) await change(deleteGroup, { params }).then(goBack, showError);
    },
    blockOrganiser: (userId) => change(blockMember, { params: { id: userId } }).then(goBack),
  };
}
