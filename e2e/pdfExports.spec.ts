import { chooseMenuItem, getButton, goBack } from './steps/controls';
import { addBottle } from './steps/paints';
import { addPhoto, getPhotoTiles } from './steps/photos';
import { addMiniature, createProject } from './steps/projects';
import { addLayer, createScheme, getLayerCards, openScheme } from './steps/schemes';
import { expect, test } from './support/fixtures';
import { captureDownload, openApp, readPdfText } from './support/preview';

const CAVEAT = 'An estimate. Confirm on primed plastic.';

const openLayer = page => getLayerCards(page).getByText('Cloak').click();

async function exportPdf(page, startExport) {
  const { name, content } = await captureDownload(page, startExport);
  return {
    name,
    text: await readPdfText(content),
    // A PDF stores each JPEG as a stream with this filter.
    photoCount: content.toString('latin1').split('/DCTDecode').length - 1,
  };
}

const exportPaintCard = page =>
  exportPdf(page, () => chooseMenuItem(page, 'Export', 'Paint card PDF'));

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addBottle(page, { name: 'Buff', brand: 'Vallejo', code: '70.976', swatchHex: '#D3B07A' });
  await addBottle(page, { name: 'Ivory', swatchHex: '#F5EBD0', status: 'low' });
  await createScheme(page, 'Desert cloaks');
  await addLayer(page, {
    paints: [
      ['Buff', 2],
      ['Ivory', 1],
    ],
    fields: { Area: 'Cloak', Brush: 'Size <1> & round' },
  });
});

test('AC11 offline, a photo is added, printed on the paint card and kept after reopening', async ({
  page,
}) => {
  await openLayer(page);
  await addPhoto(page, { caption: 'On a primed spoon' });
  await goBack(page);

  const { text, photoCount } = await exportPaintCard(page);
  expect(text).toContain('On a primed spoon');
  expect(photoCount).toBe(1);

  await openApp(page);
  await openScheme(page, 'Desert cloaks');
  await openLayer(page);
  await expect(getPhotoTiles(page)).toHaveAccessibleName('Test photo: On a primed spoon');
  await expect(getPhotoTiles(page).locator('img')).toHaveJSProperty('naturalWidth', 600);
});

test('the paint card prints the paints, the steps and the caveat', async ({ page }) => {
  const { name, text } = await exportPaintCard(page);

  expect(name).toBe('desert-cloaks-paint-card.pdf');
  expect(text).toContain('Vallejo · 70.976');
  expect(text).toMatch(/1 Basecoat · Cloak .* 2 parts Buff/);
  expect(text).toContain('Size <1> & round');
  expect(text).toContain(CAVEAT);
});

test.describe('with a painted unit', () => {
  test.beforeEach(async ({ page }) => {
    await goBack(page);
    await createProject(page, 'Dune Patrol', { notes: 'For the spring campaign.' });
    await addMiniature(page, 'Scouts', { modelCount: 5, schemeName: 'Desert cloaks' });
    await addPhoto(page, { kind: 'Finished', caption: 'Under the lamp' });
    await page.getByRole('checkbox', { name: 'Basecoat · Cloak' }).click();
    await expect(page.getByRole('checkbox', { name: 'Basecoat · Cloak' })).toBeChecked();
  });

  test('the as-painted card dates the frozen recipe', async ({ page }) => {
    await getButton(page, 'View as painted').click();

    const { name, text } = await exportPdf(page, () =>
      getButton(page, 'Export paint card').click(),
    );

    expect(name).toBe('scouts-as-painted.pdf');
    expect(text).toMatch(/Painted \w{3} \d+, \d{4} 2 parts Buff/);
  });

  test('the brief prints progress, low paints, photos and the scheme’s card', async ({ page }) => {
    await goBack(page);

    const { name, text, photoCount } = await exportPdf(page, () =>
      getButton(page, 'Export PDF brief').click(),
    );

    expect(name).toBe('dune-patrol-brief.pdf');
    expect(text).toContain('For the spring campaign.');
    expect(text).toMatch(/Scouts .* 1 of 1 step/);
    expect(text).toContain('Low or missing paints Ivory');
    expect(text).toMatch(/Under the lamp .* 2 parts Buff/);
    expect(photoCount).toBe(1);
  });
});
