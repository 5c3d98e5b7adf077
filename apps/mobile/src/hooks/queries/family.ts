import type { Child, Family, User } from '@homeed/shared/records/family';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/session/useSession';

const LONGEST_TIMER_MS = 2 ** 31 - 1;

export function useFamily(): Family {
  return useStore(useSession().roster, ({ family }) => family);
}

export function useMe(): User {
  return useStore(useSession().roster, ({ me }) => me);
}

/** The owner first. */
export function useParents(): User[] {
  return useStore(useSession().roster, ({ parents }) => parents);
}

/** The eldest first. */
export function useChildren(): Child[] {
  return useStore(useSession().roster, ({ children }) => children);
}

/** A trial's end is known offline too, so the phone takes nothing that the server would refuse. */
export function useIsLapsed(): boolean {
  const { subscriptionState, trialEndsAt } = useFamily();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const endsAt = subscriptionState === 'trial' ? Date.parse(trialEndsAt) : Infinity;
  useEffect(() => {
    const leftMs = endsAt - Date.now();
    if (leftMs <= 0 || leftMs >= LONGEST_TIMER_MS) return;
    const timer = setTimeout(renderAgain, leftMs + 1);
    return () => clearTimeout(timer);
  }, [endsAt]);
  return subscriptionState === 'lapsed' || endsAt <= Date.now();
}
