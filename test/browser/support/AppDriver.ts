import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect } from '@playwright/test';
import { completeOnboarding } from '../../../src/ledger/settings/commands';
import { openLedger } from '../../../src/ledger/storage/openLedger';
import { createNodePorts } from '../../support/nodePorts';
import { uploadDirectory } from './browserStorage';

/** Drives the app by role and name. A string name must match exactly; use a RegExp for a part. */
export class AppDriver {
  /** A RegExp. Set it in a test that makes the app throw, because React logs what it catches. */
  expectedConsoleError = null;

  constructor(page) {
    this.page = page;
  }

  /** Opens the Dashboard of an EUR, DMY ledger that `seedLedger(ledger, ports)` has filled in Node. */
  async openWithLedger(seedLedger = async () => {}) {
    const directory = mkdtempSync(`${tmpdir()}/job-ledger-`);
    const ports = createNodePorts(directory);
    const ledger = await openLedger(ports);
    await ledger.write(completeOnboarding, { currencyCode: 'EUR', dateFormat: 'DMY' });
    const seedResult = await seedLedger(ledger, ports);
    await ledger.close();
    await uploadDirectory(this.page, directory);
    rmSync(directory, { recursive: true });
    await this.page.goto('/');
    await expect(this.getByRole('tablist')).toBeVisible();
    return seedResult;
  }

  getByRole(role, name) {
    return this.page.getByRole('main').getByRole(role, { name, exact: true });
  }

  /** Ignores text on screens that are covered by another screen or a dialog. */
  getByText(text) {
    const exposedElements = this.page.locator('main *:not([aria-hidden="true"] *):visible');
    return this.page.getByText(text).and(exposedElements);
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  fillField(name, text) {
    return this.getByRole('textbox', name).fill(text);
  }

  selectRadio(name) {
    return this.getByRole('radio', name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  async openJob(title) {
    await this.openTab('Jobs');
    await this.pressButton(new RegExp(`^${title}`));
    await expect(this.getByRole('heading', title)).toBeVisible();
  }

  async openClient(name) {
    await this.openTab('Clients');
    await this.pressButton(new RegExp(`^${name}`));
    await expect(this.getByRole('heading', name)).toBeVisible();
  }

  /** Adds an entry from job detail. `fields` maps field labels to typed text. */
  async addEntry(typeName, fields) {
    await this.pressButton('Add entry');
    await this.selectRadio(typeName);
    for (const [label, text] of Object.entries(fields)) await this.fillField(label, text);
    await this.pressButton('Save');
  }

  /** `amounts` maps the labels on the Totals card to their expected text. */
  async expectTotals(amounts) {
    for (const [label, amount] of Object.entries(amounts)) {
      await expect(this.getByRole('group', 'Totals')).toContainText(label + amount);
    }
  }
}
