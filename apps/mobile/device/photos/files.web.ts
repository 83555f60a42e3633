import type { PhotoSource } from './files';

/** A browser's own file chooser offers the camera where there is one. */
export const PHOTO_SOURCES: PhotoSource[] = ['library'];

export async function formPartOf(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
