export const DATABASE_FILE_NAME = 'ledger.sqlite';
export const PHOTO_DIRECTORY_NAME = 'photos';

export function getDatabasePath(ledgerDirectory: string): string {
  return `${ledgerDirectory}/${DATABASE_FILE_NAME}`;
}

export function getSafetyCopyPath(ledgerDirectory: string): string {
  return `${ledgerDirectory}/before-migration.sqlite`;
}

/** Contains only the photo directory, so that a backup can zip its contents without copying them. */
export function getMediaDirectory(ledgerDirectory: string): string {
  return `${ledgerDirectory}/media`;
}

export function getPhotoDirectory(ledgerDirectory: string): string {
  return `${getMediaDirectory(ledgerDirectory)}/${PHOTO_DIRECTORY_NAME}`;
}

export function getPhotoPath(ledgerDirectory: string, fileName: string): string {
  return `${getPhotoDirectory(ledgerDirectory)}/${fileName}`;
}

export function getTrashDirectory(ledgerDirectory: string): string {
  return `${ledgerDirectory}/trash`;
}
