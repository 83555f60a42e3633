import type { FastifyRequest } from 'fastify';
import { cleanPhoto } from './image';
import { fileMissing, fileTooLarge, tooManyUploads } from './refusals';

const MAX_MEGABYTES = 10;
const LIMITS = { fileSize: MAX_MEGABYTES * 2 ** 20, files: 1, fields: 10, fieldSize: 1024 };
const MAX_FORM_BYTES = LIMITS.fileSize + 2 ** 16;
/** An application's five photos, and a retry of each while the first tries hang. */
const MAX_AT_ONCE = 10;

const uploadsUnderWay = new Set<FastifyRequest>();

async function readFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({ limits: LIMITS });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw fileTooLarge(MAX_MEGABYTES);
  }
  throw fileMissing();
}

/** The parser reports a part as too large only once it has ended, which it may never do. */
function refuseOnceTooLarge({ raw }: FastifyRequest): Promise<never> {
  let received = 0;
  return new Promise((_resolve, reject) => {
    raw.on('data', function count({ length }: Buffer) {
      received += length;
      if (received <= MAX_FORM_BYTES) return;
      raw.off('data', count);
      reject(fileTooLarge(MAX_MEGABYTES));
    });
  });
}

/** Each photo waits in memory for its turn at the decoder, so an account can send only a few at once. */
export async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  const own = [...uploadsUnderWay].filter(({ accountId }) => accountId === request.accountId);
  if (own.length >= MAX_AT_ONCE) throw tooManyUploads(MAX_AT_ONCE);

  uploadsUnderWay.add(request);
  try {
    return await cleanPhoto(await Promise.race([readFile(request), refuseOnceTooLarge(request)]));
  } finally {
    uploadsUnderWay.delete(request);
  }
}
