import type { ScreenTable } from '../screenTable';

export type CommunityParams = {
  Community: undefined;
};

export const communityScreens: ScreenTable<CommunityParams> = {};
