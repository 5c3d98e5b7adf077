import { AccountScreen } from '@/screens/AccountScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { ChildScreen } from '@/screens/ChildScreen';
import { ConfirmEmailScreen } from '@/screens/ConfirmEmailScreen';
import { CreateFamilyScreen } from '@/screens/CreateFamilyScreen';
import { EmailLinkScreen } from '@/screens/EmailLinkScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import type { ScreenTable } from '../screenTable';

export type AccountsParams = {
  Account: undefined;
  ChangePassword: undefined;
  ConfirmEmail: undefined;
  Child: { id?: string } | undefined;
};

export const accountsScreens: ScreenTable<AccountsParams> = {
  Account: { component: AccountScreen },
  ChangePassword: { component: ChangePasswordScreen },
  ConfirmEmail: { component: ConfirmEmailScreen },
  Child: { component: ChildScreen },
};

export type AccountsSignedOutParams = {
  Welcome: undefined;
  SignIn: undefined;
  EmailLink: undefined;
  CreateFamily: undefined;
};

export const accountsSignedOutScreens: ScreenTable<AccountsSignedOutParams> = {
  Welcome: { component: WelcomeScreen },
  SignIn: { component: SignInScreen },
  EmailLink: { component: EmailLinkScreen },
  CreateFamily: { component: CreateFamilyScreen },
};
