import { useEffect, useState } from 'react';
import { messageOf } from '@/api/errors';
import {
  pickPhotos,
  strandedPhotos,
  type PhotoSource,
  type PickedPhoto,
} from '@/device/photoPicker';
import { preparePhoto } from '@/device/preparePhoto';
import { t } from '@/locales';

const MOST_PHOTOS = 30;

export interface PhotoTray {
  /** Re-encoded and ready to keep. */
  photos: PickedPhoto[];
  preparing: boolean;
  denied: boolean;
  /** Why some of the last pick is not in the tray. */
  problems: string[];
  add(source: PhotoSource): Promise<void>;
  remove(photo: PickedPhoto): void;
  clear(): void;
}

export function usePhotoTray(): PhotoTray {
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [preparing, setPreparing] = useState(false);
  const [denied, setDenied] = useState(false);
  const [problems, setProblems] = useState<string[]>([]);
  const report = (problem: string): void => setProblems((others) => [...others, problem]);

  async function prepare(photo: PickedPhoto): Promise<void> {
    try {
      const uri = await preparePhoto(photo.uri);
      setPhotos((others) => [...others, { ...photo, uri }]);
    } catch (error) {
      report(
        t('moments.photo.leftOut', {
          name: photo.name ?? t('moments.photo.aPhoto'),
          reason: messageOf(error),
        }),
      );
    }
  }

  async function fill(pick: (most: number) => Promise<PickedPhoto[] | 'denied'>): Promise<void> {
    const room = MOST_PHOTOS - photos.length;
    setProblems([]);
    try {
      const picked = await pick(Math.max(1, room));
      setDenied(picked === 'denied');
      if (picked === 'denied') return;
      if (picked.length > room) report(t('moments.photo.tooMany', { most: MOST_PHOTOS }));
      setPreparing(true);
      // One at a time, since each is large once decoded.
      for (const photo of picked.slice(0, room)) await prepare(photo);
    } catch (error) {
      report(messageOf(error));
    } finally {
      setPreparing(false);
    }
  }

  useEffect(() => {
    const found = strandedPhotos.take();
    if (found.length > 0) void fill(async () => found);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only as the sheet opens
  }, []);

  return {
    photos,
    preparing,
    denied,
    problems,
    add: (source) => fill((most) => pickPhotos(source, most)),
    remove: (photo) => setPhotos((all) => all.filter((other) => other !== photo)),
    clear: () => setPhotos([]),
  };
}
