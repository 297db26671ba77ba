// Some dependencies' declarations reference Node's types, which would make Buffer, TextDecoder and
// crypto type-check in phone code. `typeRoots` in tsconfig.json resolves that reference to this file.

// The package declares its TextDecoder in terms of the global one.
declare module '@exodus/bytes/encoding-lite.js' {
  export class TextDecoder {
    constructor(encoding?: string, options?: { fatal?: boolean });
    decode(bytes: Uint8Array): string;
  }
  export function getBOMEncoding(bytes: Uint8Array): 'utf-8' | 'utf-16le' | 'utf-16be' | null;
}
