import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import get from 'lodash/get';
import { LANGUAGES } from '../../../src/i18n/languages';

const BIDI_CONTROLS = '[\\u200e\\u200f\\u2066-\\u2069]*';

function readCatalog(language) {
  return JSON.parse(readFileSync(`src/i18n/catalogs/${language}.json`));
}

/** Resolves after three frames without a change to the page. */
async function waitForStableDom() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < 3) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}

/**
 * Drives the app in any language, by role and catalog key. `onView(viewName, language)` is called
 * for each screen and dialog that a route shows.
 */
export class Tour {
  static async create(app, language, onView) {
    await app.page.addInitScript(
      (direction) => localStorage.setItem('layoutDirection', direction),
      LANGUAGES.find(({ tag }) => tag === language).direction,
    );
    return new Tour(app, language, onView);
  }

  constructor(app, language, onView) {
    this.app = app;
    this.language = language;
    this.onView = onView;
  }

  /** Returns a pattern for the text of `key`, in which any text matches a placeholder. */
  buildPattern(key) {
    const template = get(readCatalog(this.language), key);
    return template
      .split(/{{.*?}}/)
      .map(escapeRegExp)
      .join('.+')
      .replace(/\s/g, '\\s');
  }

  getByKey(role, key) {
    const name = new RegExp(`^${BIDI_CONTROLS}${this.buildPattern(key)}${BIDI_CONTROLS}$`);
    return this.app.getByRole(role, name).first();
  }

  getByPrefix(role, pattern) {
    return this.app.getByRole(role, new RegExp(`^${BIDI_CONTROLS}${pattern}`)).first();
  }

  /** Presses the control whose whole name is the text of `key`. */
  pressControl(key, role = 'button') {
    return this.getByKey(role, key).click();
  }

  /** Presses the first control whose name starts with the text of `key`. */
  pressRow(key, role = 'button') {
    return this.getByPrefix(role, this.buildPattern(key)).click();
  }

  /** Presses the first control whose name starts with a record's own text. */
  pressRecord(text, role = 'button') {
    return this.getByPrefix(role, escapeRegExp(text)).click();
  }

  fillField(key, text) {
    return this.getByKey('textbox', key).fill(text);
  }

  openTab(tabName) {
    return this.pressControl(`tabs.${tabName}`, 'tab');
  }

  /** Uses the keyboard, because two quick taps on the back button count as a double tap. */
  goBack() {
    return this.getByKey('button', 'common.back').press('Enter');
  }

  /** The layout keeps the direction that the tour was created with. */
  async switchLanguage({ tag, nativeName }) {
    await this.openTab('Settings');
    await this.pressRow('settings.language');
    await this.pressRecord(nativeName, 'radio');
    this.language = tag;
  }

  async chooseFile(buttonKey, name, content) {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.pressControl(buttonKey);
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
  }

  /** Waits for the text of `key`, which only the loaded view may show. */
  async visitView(viewName, key) {
    await expect(this.app.getByText(new RegExp(this.buildPattern(key))).first()).toBeVisible();
    await expect(this.getByKey('progressbar', 'common.loading')).toBeHidden();
    await this.app.page.evaluate(waitForStableDom);
    await this.onView(viewName, this.language);
  }

  /** Like `visitView`, then dismisses the dialog. */
  async visitDialog(viewName, key = 'common.cancel') {
    await this.visitView(viewName, key);
    await this.app.page.keyboard.press('Escape');
  }
}
