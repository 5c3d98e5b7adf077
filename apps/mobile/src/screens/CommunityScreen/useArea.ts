import { blurSpot, RADIUS_KM } from '@homeed/shared/api/community';
import type { Spot } from '@homeed/shared/moments/places';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { locate } from '@/device/location';
import { queryKeys } from '@/hooks/queries/keys';
import { useRecords } from '@/hooks/queries/records';
import { t } from '@/locales';

const HERE = 'here';

export interface Area {
  options: { value: string; label: string }[];
  chosen: string;
  choose: (value: string) => void;
  locating: boolean;
  /** Already rounded. Null if the device could not tell; undefined until an area is chosen. */
  spot: Spot | null | undefined;
  radiusKm: number;
  setRadiusKm: (km: number) => void;
}

export function useArea(): Area {
  const places = useRecords('places').data ?? [];
  const [chosen, setChosen] = useState('');
  const [radiusKm, setRadiusKm] = useState<number>(RADIUS_KM.usual);
  // The device is asked only on a tap.
  const here = useQuery({
    queryKey: queryKeys.remote('here'),
    queryFn: locate,
    enabled: false,
    gcTime: 0,
  });
  const exact = chosen === HERE ? here.data : places.find(({ id }) => id === chosen);
  return {
    options: [
      { value: HERE, label: t('community.area.here') },
      ...places.map(({ id, name }) => ({ value: id, label: name })),
    ],
    chosen,
    choose: (value) => {
      setChosen(value);
      if (value === HERE) void here.refetch();
    },
    locating: chosen === HERE && here.isFetching,
    spot: exact && blurSpot(exact),
    radiusKm,
    setRadiusKm,
  };
}
