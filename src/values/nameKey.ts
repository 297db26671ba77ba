/**
 * The form in which names and categories are compared.
 * Accents count: Hùng and Hưng are two people.
 */
export function toNameKey(name: string | null): string {
  return name === null ? '' : name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}
