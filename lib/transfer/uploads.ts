/** What the transfer server answers: the upload page, and files from whoever has the code. */
import { t } from 'i18next';

import type { PickedFile } from '../platform/picked-file';
import { refusalOf } from './file-rules';
import type { BodyReader, Handler, Reply } from './http-server';
import { uploadPage } from './upload-page';

const MOST_WRONG_CODES = 5;

/** A temporary file that an upload is streamed into. */
export interface Spool {
  write(bytes: Uint8Array): void;
  finish(): Omit<PickedFile, 'name'>;
  remove(): void;
}

export interface UploadOptions {
  code: string;
  createSpool: () => Spool;
  /** Answers why the file could not be taken, if it could not. */
  receive: (file: PickedFile) => Promise<string | undefined>;
  /** The code no longer works. */
  onLocked: () => void;
}

function nameIn(url: string): string | undefined {
  try {
    const encoded = /^\/files\/([^/?]+)$/.exec(url)?.[1];
    return encoded === undefined ? undefined : decodeURIComponent(encoded);
  } catch {
    return undefined;
  }
}

/** The name is only ever a title. It is never part of a path. */
function spooled(name: string, { createSpool, receive }: UploadOptions): BodyReader {
  let spool: Spool | undefined;
  return {
    write(bytes) {
      try {
        (spool ??= createSpool()).write(bytes);
        return undefined;
      } catch {
        return { status: 507, body: t('common.saveFailed') };
      }
    },
    async finish(): Promise<Reply> {
      try {
        const failure = await receive({ ...(spool ??= createSpool()).finish(), name });
        return {
          status: failure === undefined ? 201 : 422,
          body: failure ?? t('transfer.received'),
        };
      } finally {
        spool?.remove();
      }
    },
    abandon: () => spool?.remove(),
  };
}

/**
 * `PUT /files/NAME` uploads. A browser reads no reply until it has sent the whole body, so the page
 * first asks with `GET` and an `X-Size` header whether the file would be taken.
 */
export function handleUploads(options: UploadOptions): Handler {
  let wrongCodes = 0;
  return ({ method, url, headers }) => {
    if (method === 'GET' && url === '/')
      return { status: 200, type: 'text/html', body: uploadPage() };
    const name = nameIn(url);
    if (name === undefined || !['GET', 'PUT'].includes(method))
      return { status: 404, body: 'Not found' };
    if (wrongCodes >= MOST_WRONG_CODES) return { status: 429, body: t('transfer.locked') };
    const code = headers.get('x-code');
    if (code !== options.code) {
      // Another site's page can make a request but cannot add the header, and must not use up tries.
      if (code !== undefined && ++wrongCodes === MOST_WRONG_CODES) options.onLocked();
      return { status: 403, body: t('transfer.wrongCode') };
    }
    const size = Number(headers.get(method === 'PUT' ? 'content-length' : 'x-size'));
    if (Number.isNaN(size) || headers.has('transfer-encoding'))
      return { status: 411, body: 'Length required' };
    return (
      refusalOf({ name, size }) ??
      (method === 'PUT' ? spooled(name, options) : { status: 200, body: '' })
    );
  };
}
