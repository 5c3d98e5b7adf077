import { placeAt, type Spot } from '@homeed/shared/moments/places';
import type { Moment } from '@homeed/shared/records/moment';
import { useEffect, useRef } from 'react';
import { locate } from '@/device/location';
import { useRecords } from '@/hooks/queries/records';
import { useSession } from '@/session/useSession';
import { recordsPlace } from '@/stores/locationPreference';

/** Long enough for the longest recording. After that the family may have moved on. */
const FIX_LASTS_MS = 10 * 60_000;

type PlaceFields = Partial<Pick<Moment, 'lat' | 'lng' | 'placeName'>>;

interface Search {
  startedAt: number;
  result: Promise<Spot | null>;
  found?: Spot | null;
}

function startSearch(): Search {
  const result = recordsPlace().then((allowed) => (allowed ? locate() : null));
  const search: Search = { startedAt: Date.now(), result };
  void result.then((spot) => (search.found = spot));
  return search;
}

export interface PlaceStamp {
  /** Empty if no fix has come yet. */
  fields: PlaceFields;
  /** Adds the place to those moments if a fix comes after they were saved. */
  catchUp(ids: string[]): void;
}

/** Looks for a fix from the time the sheet opens, so that saving never has to wait for one. */
export function usePlaceStamp(): () => PlaceStamp {
  const { records } = useSession();
  const { data: places } = useRecords('places');
  const search = useRef<Search | null>(null);
  useEffect(() => {
    search.current = startSearch();
  }, []);

  async function stampLater(result: Search['result'], ids: string[]): Promise<void> {
    const spot = await result;
    if (!spot) return;
    const placeName = placeAt(spot, await records.list('places'))?.name ?? null;
    const unplaced = await records.list('moments', { where: { id: ids, placeName: null } });
    await records.saveMany(
      'moments',
      unplaced.map(({ id }) => ({ id, fields: { ...spot, placeName } })),
    );
  }

  return () => {
    if (!search.current || Date.now() - search.current.startedAt > FIX_LASTS_MS)
      search.current = startSearch();
    const { found, result } = search.current;
    if (found && places) {
      return {
        fields: { ...found, placeName: placeAt(found, places)?.name ?? null },
        catchUp: () => undefined,
      };
    }
    // The moment is already safe; signing out meanwhile costs it only its place.
    return { fields: {}, catchUp: (ids) => void stampLater(result, ids).catch(() => undefined) };
  };
}
