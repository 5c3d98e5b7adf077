import type { LinkingOptions } from '@react-navigation/native';
import { accountsScreens, accountsSignedOutScreens } from './features/accounts';
import { booksScreens } from './features/books';
import { communityScreens } from './features/community';
import { familyScreens, familySignedOutScreens } from './features/family';
import { childModeScreens, lessonsScreens, lessonsSignedOutScreens } from './features/lessons';
import { momentsScreens } from './features/moments';
import { plannerScreens } from './features/planner';
import { reportsScreens } from './features/reports';
import type { ScreenEntry } from './screenTable';
import { Tabs } from './Tabs';
import type { RootParams } from './types';

export type Audience = 'signedOut' | 'parent' | 'child';

/** Only one audience's screens are ever mounted, and each opens on its first. */
export const STACKS: Record<Audience, Record<string, ScreenEntry>> = {
  signedOut: { ...accountsSignedOutScreens, ...lessonsSignedOutScreens, ...familySignedOutScreens },
  parent: {
    Tabs: { component: Tabs },
    ...accountsScreens,
    ...momentsScreens,
    ...reportsScreens,
    ...booksScreens,
    ...plannerScreens,
    ...lessonsScreens,
    ...familyScreens,
    ...communityScreens,
  },
  child: childModeScreens,
};

const TAB_PATHS = {
  Today: '',
  Diary: 'app/diary',
  Plan: 'app/plan',
  Learn: 'app/learn',
  Family: 'app/family',
};

/** The API is at the server's root, so screens live under /app: ScanBook is /app/scan-book. */
const pathOf = (name: string): string => `app/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`;

/** Web addresses, so that a browser's back and reload buttons work. */
export function webAddresses(audience: Audience): LinkingOptions<RootParams> {
  const [first, ...others] = Object.keys(STACKS[audience]) as (keyof RootParams)[];
  const screens = {
    ...Object.fromEntries(others.map((name) => [name, pathOf(name)])),
    ...(first && { [first]: first === 'Tabs' ? { screens: TAB_PATHS } : '' }),
  };
  return {
    prefixes: [],
    config: { initialRouteName: first, screens },
    // An address must not open a screen of child mode, such as one past the PIN.
    ...(audience === 'child' && { getStateFromPath: () => undefined, getPathFromState: () => '/' }),
  };
}
