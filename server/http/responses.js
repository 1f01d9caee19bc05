import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** A non-JSON handler result. `body` is a Buffer, string, stream or async iterable. */
export class FileResponse {
  constructor({ contentType, body, fileName, headers = {} }) {
    Object.assign(this, { contentType, body, fileName, headers });
  }
}

function ignoreClientAbort(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export async function sendResult(response, result) {
  if (!(result instanceof FileResponse)) return response.json(result);
  const { contentType, body, fileName, headers } = result;
  if (fileName) response.attachment(fileName);
  response.type(contentType).set(headers);
  if (typeof body === 'string' || Buffer.isBuffer(body)) return response.send(body);
  return pipeline(Readable.from(body, { objectMode: false }), response).catch(ignoreClientAbort);
}
