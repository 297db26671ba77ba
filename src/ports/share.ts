/** Both calls resolve when the user cancels too, and do not imply that the target received data. */
export interface SharePort {
  shareText(content: { title: string; text: string }): Promise<void>;
  /** `path` must be inside FilePort.cacheDirectory. Its last segment is the shared file name. */
  shareFile(file: { path: string; mimeType: string }): Promise<void>;
}
