import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { ADDRESS_TIMEOUT_MS } from '../../src/constants/limits';
import { DOUBLE_TAP_MS } from '../../src/constants/timing';
import { holdTimers } from './holdTimers';
import { retried } from './retried';
import type { GeocoderScript } from './standInGeocoder';

export interface Position {
  latitude: number;
  longitude: number;
  accuracy: number;
}

declare global {
  var simulatedCamera: { file: string | null; show: (dataUrl: string, asFile: boolean) => Promise<void> };
}

export const PUNE: Position = { latitude: 18.5204, longitude: 73.8567, accuracy: 8 };
export const DETAILS = {
  'Inspector name': 'Test Inspector',
  'PF number': '007A12',
  'Branch code': '01234',
  Activity: 'Stock inspection',
};

/** Drives the app by its visible names, with a simulated camera and GPS. */
export class Inspector {
  private position: Position | null = PUNE;
  private gps?: NodeJS.Timeout;

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  async open(permissions = ['camera', 'geolocation']): Promise<void> {
    await this.page.addInitScript({ path: path.join(__dirname, 'simulatedCamera.js') });
    await this.allow(permissions);
    await this.moveTo(this.position);
    // The browser sends one fix for each call, and a real receiver keeps sending.
    // A call fails if another page, such as axe's, closes at that instant. The next one makes up for it.
    this.gps = setInterval(() => this.moveTo(this.position).catch(() => undefined), 1_000).unref();
    this.page.on('close', () => clearInterval(this.gps));
    await this.page.goto(this.url);
    await expect(this.button('New Visit')).toBeVisible({ timeout: 30_000 });
  }

  /** Call before `page.clock`. Taken over in a running page, the monotonic clock would jump back to zero. */
  async takeOverClock(): Promise<void> {
    await this.page.clock.install();
    await this.page.reload();
  }

  async allow(permissions: string[]): Promise<void> {
    await this.page.context().clearPermissions();
    await this.page.context().grantPermissions(permissions);
  }

  /** With null, the receiver falls silent. */
  async moveTo(position: Position | null): Promise<void> {
    this.position = position;
    if (position) await this.page.context().setGeolocation(position);
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).first();
  }

  tile(slot: number): Locator {
    return this.page.getByTestId(`photo-tile-${slot}`);
  }

  get count(): Locator {
    return this.page.getByTestId('photo-count');
  }

  async tap(...names: string[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  /** The clicks of `run` count as one quick run of taps, however slowly the machine delivers them. */
  async inOneRun(run: () => Promise<void>): Promise<void> {
    const release = await holdTimers(this.page, DOUBLE_TAP_MS);
    await run();
    await release();
  }

  async doubleClick(name: string): Promise<void> {
    const button = this.button(name).last();
    // Waits until an earlier tap's guard has gone.
    await button.hover();
    await this.inOneRun(() => button.dblclick({ delay: 30 }));
  }

  async confirm(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async startVisit(details: Record<string, string> = {}): Promise<void> {
    await this.tap('New Visit');
    await this.fill({ ...DETAILS, ...details });
    await this.tap('Next');
    await expect(this.count).toHaveText('0/6', { timeout: 30_000 });
  }

  /** The camera shows `jpeg`, and gives that very file for each photo. */
  async aimAt(jpeg: Buffer, asFile = true): Promise<void> {
    const dataUrl = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    await this.page.evaluate(([url, raw]) => simulatedCamera.show(url, raw), [dataUrl, asFile] as const);
  }

  async shoot(jpeg: Buffer): Promise<void> {
    await this.aimAt(jpeg);
    const taken = parseInt(await this.count.innerText(), 10);
    await this.tap('Take photo');
    await expect(this.count).toHaveText(`${taken + 1}/6`, { timeout: 30_000 });
  }

  /** Opens Photo Review from the camera, and waits for every stamp. */
  async review(): Promise<void> {
    await this.tap('Review');
    await expect(this.button('Continue')).toBeVisible();
    await this.stamped();
  }

  async stamped(): Promise<void> {
    await expect(this.page.getByText(/Stamping…|Checking…/)).toHaveCount(0, { timeout: 60_000 });
  }

  async scriptGeocoder(script: Partial<GeocoderScript>): Promise<void> {
    await this.page.evaluate((changes) => void Object.assign(geocoderScript, changes), script);
  }

  /** Lookups get no answer, and do not time out until the returned function is called. */
  async hangGeocoder(): Promise<() => Promise<void>> {
    await this.scriptGeocoder({ delayMs: 600_000 });
    return holdTimers(this.page, ADDRESS_TIMEOUT_MS);
  }

  async sign(): Promise<void> {
    const pad = this.page.getByTestId('signature-pad');
    await pad.hover();
    const { x, y, width, height } = (await pad.boundingBox()) ?? { x: 0, y: 0, width: 0, height: 0 };
    for (let step = 0; step <= 60; step += 1) {
      const across = 0.15 + step / 90 + Math.cos(step / 2) * 0.05;
      await this.page.mouse.move(
        x + width * across,
        y + height * (0.5 + Math.sin(step / 2) * (0.3 - step / 280)),
      );
      if (step === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  /** The app's private files whose paths match, in order of writing. */
  async storedPaths(pattern = /./): Promise<string[]> {
    const paths = await retried(() =>
      this.page.evaluate(async () => {
        const found: [string, number][] = [];
        const walk = async (folder: FileSystemDirectoryHandle, prefix: string): Promise<void> => {
          for await (const entry of folder.values()) {
            if (entry.kind === 'directory') await walk(entry, `${prefix}${entry.name}/`);
            else found.push([prefix + entry.name, (await entry.getFile()).lastModified]);
          }
        };
        await walk(
          await (await navigator.storage.getDirectory()).getDirectoryHandle('visits', { create: true }),
          'visits/',
        );
        return found.sort((a, b) => a[1] - b[1]).map(([name]) => name);
      }),
    );
    return paths.filter((name) => pattern.test(name));
  }

  async storedFile(filePath: string): Promise<Buffer> {
    const base64 = await this.page.evaluate(async (names) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
      const reader = new FileReader();
      reader.readAsDataURL(await (await folder.getFileHandle(names.at(-1) ?? '')).getFile());
      await new Promise((resolve) => (reader.onload = resolve));
      return String(reader.result).split(',')[1] ?? '';
    }, filePath.split('/'));
    return Buffer.from(base64, 'base64');
  }

  async stampedPhotos(): Promise<Buffer[]> {
    return Promise.all((await this.storedPaths(/Photo_.*jpg$/)).map((name) => this.storedFile(name)));
  }
}
