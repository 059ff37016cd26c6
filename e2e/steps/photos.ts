import { type Locator, type Page, expect } from '@playwright/test';
import sharp from 'sharp';
import { pickFile } from '../support/preview';
import { getButton, getField, selectOption } from './controls';

export const getAddPhotoButton = (page: Page) => getButton(page, 'Add photo');

/** The strip's tiles, each named like "Test photo: caption". */
export const getPhotoTiles = (page: Page) =>
  page.getByRole('button', { name: /^(Before|Reference|Test|Finished) photo/ });

/** Taps `control` and answers the picker with a JPEG. Ends in the "New photo" sheet. */
export async function pickPhoto(page: Page, control: Locator = getAddPhotoButton(page)) {
  const image = sharp({ create: { width: 600, height: 800, channels: 3, background: '#9A2020' } });
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
  await pickFile(page, () => control.click(), file);
}

/** In the "New photo" or "Edit photo" sheet. */
export async function savePhotoForm(page: Page, { kind = '', caption = '' } = {}) {
  if (kind) await selectOption(page, kind);
  await getField(page, 'Caption').fill(caption);
  await getButton(page, 'Save photo').click();
  await expect(getField(page, 'Caption')).toBeHidden();
}

/** Starts and ends on a screen with a photo strip. */
export async function addPhoto(page: Page, fields: { kind?: string; caption?: string } = {}) {
  await pickPhoto(page);
  await savePhotoForm(page, fields);
}

export function listPhotoFiles(page: Page) {
  return page.evaluate(() => {
    const { files } = window.ferrulePreview.platform;
    return files.listDirectory(`${files.documentDirectory}/photos`);
  });
}

/** Removes the files and keeps their rows. */
export function removePhotoFiles(page: Page) {
  return page.evaluate(() => {
    const { files } = window.ferrulePreview.platform;
    return files.removePath(`${files.documentDirectory}/photos`);
  });
}
