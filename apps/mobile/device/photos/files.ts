export type PhotoSource = 'camera' | 'library';

export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

/** React Native's FormData takes a description of a file where a browser's takes a Blob. */
export async function formPartOf(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
