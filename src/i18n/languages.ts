import type { LayoutDirection } from '../ports/device';
import english from './catalogs/en.json';

export interface Language {
  /** BCP 47. */
  tag: string;
  nativeName: string;
  direction: LayoutDirection;
  loadCatalog: () => Promise<{ default: object }>;
}

export const ENGLISH: Language = {
  tag: 'en',
  nativeName: 'English',
  direction: 'ltr',
  loadCatalog: () => Promise.resolve({ default: english }),
};

export const LANGUAGES: Language[] = [
  ENGLISH,
  {
    tag: 'it',
    nativeName: 'Italiano',
    direction: 'ltr',
    loadCatalog: () => import('./catalogs/it.json'),
  },
];
