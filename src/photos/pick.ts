import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { commonText } from '../i18n';
import { confirm, toast } from '../ui';
import { text } from './i18n';
import type { PickedPhoto } from './prepare';

export const MOST_PHOTOS = 9;

export type PhotoSource = 'library' | 'camera';

/** The system's own picker hands over only what is chosen, so it needs no permission. */
async function fromLibrary(): Promise<PickedPhoto[]> {
  const options = { allowsMultipleSelection: true, selectionLimit: MOST_PHOTOS };
  return (await launchImageLibraryAsync({ ...options, orderedSelection: true })).assets ?? [];
}

async function fromCamera(): Promise<PickedPhoto[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return (await launchCameraAsync()).assets ?? [];

  const toSettings = await confirm({
    title: text('deniedTitle'),
    message: text('deniedMessage'),
    confirmLabel: commonText('openSettings'),
  });
  if (toSettings) await openSettings();
  return [];
}

/** Gives nothing when the agent cancels, or after saying what went wrong. */
export async function pickPhotos(source: PhotoSource): Promise<PickedPhoto[]> {
  try {
    return await (source === 'camera' ? fromCamera() : fromLibrary());
  } catch {
    toast(text(source === 'camera' ? 'cameraFailed' : 'unreadable'), { tone: 'bad' });
    return [];
  }
}
