import type { LayoutDirection } from '../ports/device';
import english from './catalogs/en.json';

export interface Language {
  /** BCP 47. */
  tag: string;
  nativeName: string;
  direction: LayoutDirection;
  loadCatalog: () => Promise<{ default: object }>;
}

const RIGHT_TO_LEFT_TAGS = ['ar', 'fa', 'he'];

function defineLanguage(
  tag: string,
  nativeName: string,
  loadCatalog: Language['loadCatalog'],
): Language {
  const direction = RIGHT_TO_LEFT_TAGS.includes(tag) ? 'rtl' : 'ltr';
  return { tag, nativeName, direction, loadCatalog };
}

export const ENGLISH = defineLanguage('en', 'English', () => Promise.resolve({ default: english }));

/** In the switcher's order. Metro requires each import path to be a literal. */
export const LANGUAGES: Language[] = [
  defineLanguage('id', 'Bahasa Indonesia', () => import('./catalogs/id.json')),
  defineLanguage('cs', 'Čeština', () => import('./catalogs/cs.json')),
  defineLanguage('da', 'Dansk', () => import('./catalogs/da.json')),
  defineLanguage('de', 'Deutsch', () => import('./catalogs/de.json')),
  ENGLISH,
  defineLanguage('es', 'Español', () => import('./catalogs/es.json')),
  defineLanguage('fr', 'Français', () => import('./catalogs/fr.json')),
  defineLanguage('it', 'Italiano', () => import('./catalogs/it.json')),
  defineLanguage('hu', 'Magyar', () => import('./catalogs/hu.json')),
  defineLanguage('nl', 'Nederlands', () => import('./catalogs/nl.json')),
  defineLanguage('nb', 'Norsk bokmål', () => import('./catalogs/nb.json')),
  defineLanguage('pl', 'Polski', () => import('./catalogs/pl.json')),
  defineLanguage('pt-BR', 'Português (Brasil)', () => import('./catalogs/pt-BR.json')),
  defineLanguage('ro', 'Română', () => import('./catalogs/ro.json')),
  defineLanguage('fi', 'Suomi', () => import('./catalogs/fi.json')),
  defineLanguage('sv', 'Svenska', () => import('./catalogs/sv.json')),
  defineLanguage('vi', 'Tiếng Việt', () => import('./catalogs/vi.json')),
  defineLanguage('tr', 'Türkçe', () => import('./catalogs/tr.json')),
  defineLanguage('el', 'Ελληνικά', () => import('./catalogs/el.json')),
  defineLanguage('ru', 'Русский', () => import('./catalogs/ru.json')),
  defineLanguage('uk', 'Українська', () => import('./catalogs/uk.json')),
  defineLanguage('he', 'עברית', () => import('./catalogs/he.json')),
  defineLanguage('ar', 'العربية', () => import('./catalogs/ar.json')),
  defineLanguage('fa', 'فارسی', () => import('./catalogs/fa.json')),
  defineLanguage('hi', 'हिन्दी', () => import('./catalogs/hi.json')),
  defineLanguage('th', 'ไทย', () => import('./catalogs/th.json')),
  defineLanguage('ko', '한국어', () => import('./catalogs/ko.json')),
  defineLanguage('ja', '日本語', () => import('./catalogs/ja.json')),
  defineLanguage('zh-Hans', '简体中文', () => import('./catalogs/zh-Hans.json')),
  defineLanguage('zh-Hant', '繁體中文', () => import('./catalogs/zh-Hant.json')),
];
