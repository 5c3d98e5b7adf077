import { DeleteFamilyScreen } from '@/screens/DeleteFamilyScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { JoinFamilyScreen } from '@/screens/JoinFamilyScreen';
import { PartnerScreen } from '@/screens/PartnerScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SubscriptionScreen } from '@/screens/SubscriptionScreen';
import type { ScreenTable } from '../screenTable';

export type FamilyParams = {
  Subscription: undefined;
  Partner: undefined;
  Export: undefined;
  Privacy: undefined;
  DeleteFamily: undefined;
};

export const familyScreens: ScreenTable<FamilyParams> = {
  Subscription: { component: SubscriptionScreen },
  Partner: { component: PartnerScreen },
  Export: { component: ExportScreen },
  Privacy: { component: PrivacyScreen },
  DeleteFamily: { component: DeleteFamilyScreen },
};

export type FamilySignedOutParams = { JoinFamily: undefined };

export const familySignedOutScreens: ScreenTable<FamilySignedOutParams> = {
  JoinFamily: { component: JoinFamilyScreen },
};
