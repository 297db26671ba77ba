const SHOWN_PREFIX = /^[^]{0,100}/u;

/** A file's cell can be of any length, and a list row shows only its start. */
export function truncateCellText(text: string): string {
  const [prefix = ''] = SHOWN_PREFIX.exec(text) ?? [];
  return prefix === text ? text : `${prefix}…`;
}
