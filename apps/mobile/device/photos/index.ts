import { PHOTO_SIDE_PX } from '@dlt/domain/contract/providers';
import { MINUTE } from '@dlt/domain/time';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { callApi } from '@/config/http';
import { formPartOf, type PhotoSource } from './files';

const UPLOAD_TIMEOUT = 2 * MINUTE;

export type PickProblem = 'cameraDenied' | 'unreadable';

/** Encoding it anew also turns HEIC into JPEG and drops the location. */
async function asSmallJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  // The picker's own sizes can be 0, or those from before the photo was turned upright.
  const original = await editor.renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  if (original[longSide] > PHOTO_SIDE_PX) editor.resize({ [longSide]: PHOTO_SIDE_PX });

  const fitted = await editor.renderAsync();
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  for (const bitmap of [fitted, original, editor]) bitmap.release();
  return saved.uri;
}

/** Gives neither a photo nor a problem when the person backs out. */
export async function pickPhoto(
  source: PhotoSource,
): Promise<{ uri?: string; problem?: PickProblem }> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { problem: 'cameraDenied' };
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const picked = (await launch({ mediaTypes: ['images'] })).assets?.[0];
    return { uri: picked && (await asSmallJpeg(picked.uri)) };
  } catch {
    return { problem: 'unreadable' };
  }
}

/** Resolves to the upload's id. Progress runs from 0 to 1. */
export async function uploadPhoto(
  uri: string,
  onProgress: (sent: number) => void,
): Promise<string> {
  const data = new FormData();
  data.append('file', await formPartOf(uri));
  const { id } = await callApi('upload', undefined, {
    data,
    timeout: UPLOAD_TIMEOUT,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return id;
}
