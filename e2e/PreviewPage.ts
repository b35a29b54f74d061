import type { Locator, Page } from '@playwright/test';

import type { Language } from '../src/domain/types';
import { LOCALES } from '../src/i18n/locale';

/** Drives the browser preview. A name is a message key such as `common.save`, or literal text. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {}

  translate(name: string, values = {}): string {
    return LOCALES[this.language].t(name, { ...values, nsSeparator: false });
  }

  async open(options: Record<string, string | number> = {}) {
    const query = new URLSearchParams({ today: '2026-08-03', lang: this.language, ...options });
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 180_000 });
  }

  findButton(name: string, values = {}) {
    return this.page.getByRole('button', { name: this.translate(name, values), exact: true }).last();
  }

  async tapButton(name: string, values = {}) {
    await this.findButton(name, values).click();
  }

  findRow(name: string, values = {}) {
    return this.page.getByRole('button', { name: this.translate(name, values) }).first();
  }

  async tapRow(name: string, values = {}) {
    await this.findRow(name, values).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name: this.translate(`tabs.${name}`) }).click();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name: this.translate(name), exact: true }).click();
  }

  async fillField(name: string, text: string, values = {}) {
    await this.page.getByRole('textbox', { name: this.translate(name, values), exact: true }).fill(text);
  }

  async pickDate(name: string, date: string) {
    await this.tapButton(name);
    await this.page.locator('input[type=date]').fill(date);
    await this.tapButton('common.done');
  }

  async selectYearEndMonth(month: number) {
    await this.tapButton('field.fiscalMonth');
    await this.selectOption(LOCALES[this.language].formatMonthName(month));
  }

  async fillNewClient(tradeName: string, licenseDate: string) {
    await this.tapButton('clientList.add');
    await this.fillField('field.tradeName', tradeName);
    await this.pickDate('field.licenseDate', licenseDate);
    await this.selectYearEndMonth(3);
  }

  async previewImport(text: string) {
    await this.openTab('settings');
    await this.tapRow('clientImport.settingsAction');
    await this.fillField('clientImport.text', text);
    await this.tapButton('clientImport.check');
  }

  /** Drags `row` to the left and keeps the mouse button down. */
  async startSwipe(row: Locator) {
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 180, y + height / 2, { steps: 12 });
  }

  async swipeRow(row: Locator) {
    await this.startSwipe(row);
    await this.page.mouse.up();
  }

  async scrollBy(deltaY: number) {
    await this.page.mouse.move(this.page.viewportSize()!.width / 2, 340);
    await this.page.mouse.wheel(0, deltaY);
  }
}
