export type DocumentPickResult =
  | { outcome: 'picked'; path: string; fileName: string; byteCount: number }
  | { outcome: 'tooLarge'; byteCount: number }
  | { outcome: 'cancelled' };

export interface DocumentPort {
  /**
   * Copies the picked file into FilePort.cacheDirectory, unless it exceeds `maxByteCount`.
   * `path` is generated; only `fileName` has the original name and extension.
   */
  pickDocument(options: { maxByteCount: number }): Promise<DocumentPickResult>;
  /** Shows the system save dialog. Resolves to 'saved' only after the copy is complete. */
  saveDocument(file: { path: string; mimeType: string }): Promise<'saved' | 'cancelled'>;
}
