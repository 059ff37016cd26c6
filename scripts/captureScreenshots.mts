import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../dev/chromium.mts';

const VIEWPORT = { width: 390, height: 800 };
const PREVIEW_URL = `http://127.0.0.1:${process.env.PORT ?? 5173}/?sample-data`;
const ANIMATION_MS = 800;

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 1.5, isMobile: true });
const screenshots: Buffer[] = [];

const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();

async function captureScreen() {
  await page.waitForTimeout(ANIMATION_MS);
  screenshots.push(await page.screenshot());
}

await page.goto(PREVIEW_URL);
await page.getByText('Crimson Watch').waitFor();
await captureScreen();

await page.getByRole('tab', { name: 'Schemes' }).click();
await pressButton(/^Crimson cloaks/);
await captureScreen();

await pressButton('Evil Sunz Scarlet');
await captureScreen();

await page.emulateMedia({ colorScheme: 'dark' });
await page.reload();
await pressButton('Paint Gate Wardens');
await captureScreen();

await browser.close();
await sharp(screenshots, { join: { across: screenshots.length, shim: 24, background: '#D9D4CB' } })
  .png({ palette: true })
  .toFile('docs/screenshots.png');
