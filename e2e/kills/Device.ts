import { once } from 'node:events';
import { readFile } from 'node:fs/promises';

import { chromium, type Page } from '@playwright/test';

import { control, expect, pageReady, press } from '../support/app';
import { exportFile } from '../support/files';
import { summaryOf } from './summary';

/** A Chromium of the test's own, whose profile outlives it. */
export class Device {
  page: Page;
  readonly errors: string[] = [];
  private browserId?: number;

  constructor(
    private readonly profile: string,
    private readonly options: Parameters<typeof chromium.launchPersistentContext>[1],
  ) {}

  async start({ offline }) {
    const context = await chromium.launchPersistentContext(this.profile, { ...this.options, offline });
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    this.browserId = processInfo.find(({ type }) => type === 'browser').id;
    [this.page] = context.pages();
    this.page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    await this.page.goto('/');
    await expect(control(this.page, 'button', 'Open file')).toBeVisible();
  }

  /** Playwright makes the browser the leader of a new process group, so one signal ends all its processes at once. */
  async kill() {
    const gone = once(this.page.context(), 'close');
    process.kill(-this.browserId, 'SIGKILL');
    await gone;
  }

  quit = () => this.page?.context().close();

  setOffline = (offline) => this.page.context().setOffline(offline);

  /** The Library's cards for a title, which no other title may contain. */
  async cards(title) {
    await control(this.page, 'textbox', 'Filter by title').fill(title);
    const cards = this.page.getByTestId('notebook-card');
    await expect(cards.filter({ hasNotText: title })).toHaveCount(0);
    return cards;
  }

  async open(title) {
    await expect(await this.cards(title)).toHaveCount(1);
    await press(this.page, title);
    await pageReady(this.page);
  }

  /** What the device holds of a notebook, by way of its exported file. */
  async read(title) {
    await this.open(title);
    const { path } = await exportFile(this.page);
    await this.page.keyboard.press('Escape');
    await this.page.locator('[aria-modal]').waitFor({ state: 'detached' });
    await press(this.page, 'Back');
    return summaryOf(await readFile(path));
  }
}
