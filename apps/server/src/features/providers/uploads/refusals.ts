import type { PhotoKind } from '@dlt/domain/contract/providers';
import { Refusal } from '../../../http/refusal';

export const fileMissing = (): Refusal =>
  new Refusal(400, 'malformed', {
    en: 'Send one photo as multipart form data, in the field "file".',
    es: 'Envía una foto como formulario multipart, en el campo "file".',
  });

export const fileTooLarge = (megabytes: number): Refusal =>
  new Refusal(413, 'too_large', {
    en: `That photo is over ${megabytes} MB. Choose a smaller one.`,
    es: `Esa foto ocupa más de ${megabytes} MB. Elige una más pequeña.`,
  });

export const tooManyUploads = (limit: number): Refusal =>
  new Refusal(429, 'too_many_uploads', {
    en: `Up to ${limit} photos can be sent at once. Wait a moment and try again.`,
    es: `Se pueden enviar hasta ${limit} fotos a la vez. Espera un momento e inténtalo de nuevo.`,
  });

export const tooManyPixels = (megapixels: number): Refusal =>
  new Refusal(413, 'too_many_pixels', {
    en: `That photo is over ${megapixels} megapixels. Choose a smaller one.`,
    es: `Esa foto tiene más de ${megapixels} megapíxeles. Elige una más pequeña.`,
  });

export const notAnImage = (): Refusal =>
  new Refusal(422, 'not_an_image', {
    en: 'That file is not a JPEG, PNG or WebP photo.',
    es: 'Ese archivo no es una foto JPEG, PNG ni WebP.',
  });

export const damagedImage = (): Refusal =>
  new Refusal(422, 'damaged_image', {
    en: 'That photo is damaged or cut short. Choose another.',
    es: 'Esa foto está dañada o incompleta. Elige otra.',
  });

/** Also the answer for an upload that is someone else's. */
export const photoMissing = (photo: PhotoKind): Refusal =>
  new Refusal(
    422,
    'photo_missing',
    {
      en: 'We no longer have this photo. Add it again.',
      es: 'Ya no tenemos esta foto. Añádela de nuevo.',
    },
    { field: `photos.${photo}` },
  );
