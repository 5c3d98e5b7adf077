import { BlockedParentsScreen } from '@/screens/BlockedParentsScreen';
import { ChatScreen } from '@/screens/ChatScreen';
import { CommunityScreen } from '@/screens/CommunityScreen';
import { GroupScreen } from '@/screens/GroupScreen';
import { NewGroupScreen } from '@/screens/NewGroupScreen';
import type { ScreenTable } from '../screenTable';

export type CommunityParams = {
  Community: undefined;
  Group: { id: string };
  NewGroup: { lat: string; lng: string };
  Chat: { id: string };
  BlockedParents: undefined;
};

export const communityScreens: ScreenTable<CommunityParams> = {
  Community: { component: CommunityScreen },
  Group: { component: GroupScreen },
  NewGroup: { component: NewGroupScreen },
  Chat: { component: ChatScreen },
  BlockedParents: { component: BlockedParentsScreen },
};
