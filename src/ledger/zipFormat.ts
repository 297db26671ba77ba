export const ZIP_MIME_TYPE = 'application/zip';
export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
