import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const directories = process.env.PATH?.split(delimiter) ?? [];
  const executablePath = directories
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(path => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
