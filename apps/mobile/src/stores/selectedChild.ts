import type { Child } from '@homeed/shared/records/family';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useChildren } from '@/hooks/queries/family';

const useSelection = create(
  persist<{ childId: string | null }>(() => ({ childId: null }), {
    name: 'selected-child',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectChild(childId: string): void {
  useSelection.setState({ childId });
}

/** The child last chosen on this device, or else the eldest; undefined if the family has none. */
export function useSelectedChild(): Child | undefined {
  const children = useChildren();
  const { childId } = useSelection();
  return children.find((child) => child.id === childId) ?? children[0];
}
