import { PHOTO_SIDE_PX } from '@dlt/domain/contract/providers';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { damagedImage, notAnImage, tooManyPixels } from './refusals';

const MAX_MEGAPIXELS = 50;

/** How a JPEG, a PNG and a WebP begin. No other format gets as far as a decoder. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** Decoding the largest photo allowed can take 250 MB. */
const oneAtATime = pLimit(1);

function refuseAsDamaged(): never {
  throw damagedImage();
}

/** The photo as an upright JPEG with no metadata, and so with no location. */
export async function cleanPhoto(file: Buffer): Promise<Buffer> {
  if (!SIGNATURES.test(file.toString('hex', 0, 12))) throw notAnImage();

  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) throw tooManyPixels(MAX_MEGAPIXELS);

  const jpeg = image
    .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg();
  return oneAtATime(() => jpeg.toBuffer()).catch(refuseAsDamaged);
}
