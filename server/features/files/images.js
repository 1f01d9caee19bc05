import { limitFunction } from 'p-limit';
import sharp from 'sharp';
import { LIMITS } from '../../../rules/limits.js';
import { ApiError } from '../../http/errors.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// Each upload is decoded once, so the libvips operation cache would only retain memory.
sharp.cache(false);

function throwUnreadableImage() {
  const message = 'That isn’t a picture we can read. Use a JPEG, PNG or WebP.';
  throw new ApiError('unreadable_file', message);
}

async function readMetadata(bytes) {
  return sharp(bytes, { limitInputPixels: false }).metadata();
}

/** Applies EXIF orientation, scales down to `maxEdgePx` and strips metadata, including GPS. */
async function processImage(bytes, { maxEdgePx, preservesPng }) {
  const { format, width, height } = await readMetadata(bytes).catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableImage();
  if (width * height > LIMITS.imagePixels) {
    const megapixels = LIMITS.imagePixels / 1_000_000;
    throw new ApiError('too_large', `That is over the limit of ${megapixels} megapixels.`);
  }

  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toFormat(preservesPng && format === 'png' ? 'png' : 'jpeg')
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImage);
  return {
    bytes: data,
    contentType: `image/${info.format}`,
    widthPx: info.width,
    heightPx: info.height,
  };
}

// Bounds memory, and leaves libuv's thread pool free for response compression and DNS.
const processUploadedImage = limitFunction(processImage, { concurrency: 1 });

/** `bytes` is a stored photo. Runs inside a transaction, so it does not wait for the upload queue. */
export const processPortrait = (bytes) => processImage(bytes, { maxEdgePx: LIMITS.portraitEdgePx });

export const processPhoto = (bytes) =>
  processUploadedImage(bytes, { maxEdgePx: LIMITS.photoEdgePx });

// JPEG compression blurs the thin lines of a drawn plan.
export const processPlan = (bytes) =>
  processUploadedImage(bytes, { maxEdgePx: LIMITS.planEdgePx, preservesPng: true });
