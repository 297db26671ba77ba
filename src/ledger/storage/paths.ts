export function getDatabasePath(ledgerDirectory: string): string {
  return `${ledgerDirectory}/ledger.sqlite`;
}

export function getPhotoDirectory(ledgerDirectory: string): string {
  return `${ledgerDirectory}/photos`;
}

export function getPhotoPath(ledgerDirectory: string, fileName: string): string {
  return `${getPhotoDirectory(ledgerDirectory)}/${fileName}`;
}

export function getTrashDirectory(ledgerDirectory: string): string {
  return `${ledgerDirectory}/trash`;
}
