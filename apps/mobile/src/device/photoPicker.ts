import { takenAtOf } from '@homeed/shared/moments/photoDates';
import * as ImagePicker from 'expo-image-picker';
import { exifOf } from './photoCodec';

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  uri: string;
  name: string | null;
  /** Null where a gallery photo does not say. */
  takenAt: string | null;
  /** Taken just now, so this is where it happened. */
  isFresh: boolean;
}

const FRESH_FOR_MS = 60_000;

async function describe(
  asset: ImagePicker.ImagePickerAsset,
  source: PhotoSource,
): Promise<PickedPhoto> {
  // A computer's browser answers a request for the camera with any file.
  const isFresh =
    source === 'camera' && (!asset.file || Date.now() - asset.file.lastModified < FRESH_FOR_MS);
  const takenAt = isFresh ? new Date().toISOString() : takenAtOf(await exifOf(asset));
  return { uri: asset.uri, name: asset.fileName ?? null, takenAt, isFresh };
}

/** Empty if the person backs out. The system's gallery picker needs no permission. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
): Promise<PickedPhoto[] | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return 'denied';
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ exif: true, cameraType: ImagePicker.CameraType.back })
    : ImagePicker.launchImageLibraryAsync({
        exif: true,
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }));
  return Promise.all((assets ?? []).map((asset) => describe(asset, source)));
}

let stranded: PickedPhoto[] = [];

/** Android may end the app while its camera is open, and hands the photo over at the next start. */
export const strandedPhotos = {
  async find(): Promise<boolean> {
    const result = await ImagePicker.getPendingResultAsync().catch(() => null);
    if (!result || !('assets' in result) || !result.assets) return false;
    stranded = await Promise.all(result.assets.map((asset) => describe(asset, 'gallery')));
    return true;
  },
  take: (): PickedPhoto[] => stranded.splice(0),
};
