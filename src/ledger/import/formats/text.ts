import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ImportFileError } from '../fileErrors';

/** Decodes strictly, as the encoding that a byte-order mark names or else as `encoding`. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('unknownEncoding');
  }
}
