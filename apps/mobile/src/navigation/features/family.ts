import type { ScreenTable } from '../screenTable';

export type FamilyParams = {
  Subscription: undefined;
};

export const familyScreens: ScreenTable<FamilyParams> = {};

export type FamilySignedOutParams = { JoinFamily: undefined };

export const familySignedOutScreens: ScreenTable<FamilySignedOutParams> = {};
