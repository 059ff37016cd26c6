import { getButton, getField, getVisibleText, goBack } from './steps/controls';
import { addBottle, openBottle } from './steps/paints';
import {
  addMiniature,
  createProject,
  openCard,
  openProject,
  waitForDeskWrites,
} from './steps/projects';
import {
  addLayer,
  createScheme,
  getLayerCards,
  getPartsField,
  openScheme,
  saveLayer,
} from './steps/schemes';
import { expect, test } from './support/fixtures';
import { captureDownload, openApp, readPdfText } from './support/preview';

test('months later a unit is painted again as it was, with a substitute for a lost paint', async ({
  page,
}) => {
  test.slow();
  await page.clock.setSystemTime(new Date('2027-01-03T12:00:00'));
  await openApp(page);

  await test.step('write a scheme and give it to a unit', async () => {
    await addBottle(page, { name: 'Garnet', swatchHex: '#962020' });
    await addBottle(page, { name: 'Ruby', swatchHex: '#9A2424' });
    await addBottle(page, { name: 'Parchment', swatchHex: '#D9CFA3' });
    await createScheme(page, 'Red cloaks');
    await addLayer(page, { paints: [['Garnet', 1]], fields: { Area: 'Cloak' } });
    await addLayer(page, {
      type: 'Highlight',
      paints: [
        ['Garnet', 1],
        ['Parchment', 3],
      ],
      fields: { Area: 'Cloak' },
    });
    await goBack(page);
    await createProject(page, 'City Watch');
    await addMiniature(page, 'Wardens', { modelCount: 10, schemeName: 'Red cloaks' });
  });

  await test.step('paint it in desk mode, across a reload', async () => {
    await getButton(page, 'Start painting').click();
    await getButton(page, 'Done').click();
    await expect(getVisibleText(page, 'Step 2 of 2')).toBeVisible();
    for (let modelsDone = 1; modelsDone <= 6; modelsDone += 1) {
      await getButton(page, 'Increase models done').click();
      await expect(getVisibleText(page, `${modelsDone} of 10 models`)).toBeVisible();
    }
    await waitForDeskWrites(page);

    await page.reload();
    await getButton(page, 'Paint Wardens').click();
    await expect(getVisibleText(page, 'Step 2 of 2')).toBeVisible();
    await expect(getVisibleText(page, '6 of 10 models')).toBeVisible();
    await getButton(page, 'Done').click();
    await getButton(page, 'Mark done').click();
    await getButton(page, 'Finish').click();
    await expect(getVisibleText(page, '10 of 10 models done')).toBeVisible();
  });

  await test.step('in September, edit the scheme and delete a bottle', async () => {
    await page.clock.setSystemTime(new Date('2027-09-18T12:00:00'));
    await page.reload();
    await openScheme(page, 'Red cloaks');
    await getLayerCards(page).nth(1).click();
    await getPartsField(page, 'Parchment').fill('5');
    await saveLayer(page);
    await goBack(page);
    await openBottle(page, 'Garnet');
    await getButton(page, 'Delete bottle').click();
    await getButton(page, 'Delete').click();
  });

  await test.step('find the record unchanged, on screen and on its card', async () => {
    await openProject(page, 'City Watch');
    await openCard(page, 'Wardens');
    await getButton(page, 'View as painted').click();
    await expect(getVisibleText(page, 'Today’s “Red cloaks” differs in 2 steps.')).toBeVisible();
    await expect(getVisibleText(page, 'Painted Jan 3, 2027')).toHaveCount(2);
    await expect(getVisibleText(page, /^Garnet$/)).toHaveCount(2);
    await expect(getVisibleText(page, '3 parts')).toBeVisible();
    await expect(getVisibleText(page, 'Today: Parchment')).toBeVisible();

    const card = await captureDownload(page, () => getButton(page, 'Export paint card').click());
    expect(await readPdfText(card.content)).toContain('Garnet');
  });

  await test.step('paint another as painted', async () => {
    await getButton(page, 'Paint another like this').click();
    await expect(page.getByRole('radio', { name: 'As painted' })).toBeChecked();
    await getField(page, 'Name').fill('Recruits');
    await getButton(page, 'Add to project').click();
    await expect(page.getByRole('checkbox', { name: '1 Garnet + 3 Parchment' })).not.toBeChecked();
  });

  await test.step('substitute the missing paint', async () => {
    await getButton(page, 'Open scheme Wardens (as painted)').click();
    await page.getByRole('button', { name: 'Wishlist: Garnet' }).first().click();
    await page.getByRole('radio', { name: 'Whole scheme' }).click();
    await page.getByRole('button', { name: 'Use Ruby' }).click();
    await goBack(page);
    await expect(page.getByRole('checkbox', { name: '1 Ruby + 3 Parchment' })).toBeVisible();
  });

  await test.step('find the first unit still recorded with the original paint', async () => {
    await goBack(page, 2);
    await expect(page.getByRole('checkbox', { name: '1 Garnet + 3 Parchment' })).toBeChecked();
  });
});
