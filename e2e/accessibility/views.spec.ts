import { chooseCsvFile, exportLayerCsv } from '../steps/imports';
import { pickPhoto, savePhotoForm } from '../steps/photos';
import { executeSql, pickBackup, saveBackup } from '../steps/settings';
import { test as baseTest } from '../support/fixtures';
import { openApp } from '../support/preview';
import { auditView } from './auditView';

const NAME_PADDING =
  ' 深紅の外套 الحارس القرمزي Багряный 🎨 Donaudampfschifffahrtsgesellschaftskapitänsmütze';

/** Pads every name to the limit of 80 characters, in several scripts. */
async function openWithLongNames(page) {
  await openApp(page, { hasSampleData: true });
  await page.getByText('Crimson Watch').waitFor();
  for (const table of ['bottles', 'schemes', 'projects', 'miniatures']) {
    await executeSql(page, `UPDATE ${table} SET name = substr(name || '${NAME_PADDING}', 1, 80)`);
  }
  await page.reload();
}

function createTour(page) {
  const tap = (name, role = 'button') => page.getByRole(role, { name }).last().click();
  const audit = viewName => auditView(page, viewName);
  async function openAndAudit(name, viewName, role = 'button') {
    await tap(name, role);
    await audit(viewName);
  }
  async function auditSheet(name, viewName) {
    await openAndAudit(name, viewName);
    await tap(/^(Close|Cancel)$/);
  }
  return { tap, audit, openAndAudit, auditSheet, goBack: () => tap(/^Back$/) };
}

const test = baseTest.extend({ tour: ({ page }, runTest) => runTest(createTour(page)) });

test.describe.configure({ timeout: 360_000 });

test('the empty tabs are accessible', async ({ page, tour }) => {
  await openApp(page);
  for (const tab of ['Projects', 'Schemes', 'Handbook', 'Paints']) {
    await tour.openAndAudit(tab, `empty-${tab}`, 'tab');
  }
  await tour.openAndAudit('To buy', 'empty-shopping-list');
});

test('the screens for a database that cannot be opened are accessible', async ({ page, tour }) => {
  await openApp(page);
  await page.getByText('No projects yet').waitFor();
  for (const [version, title] of [
    [999, 'Update Ferrule'],
    [0, 'can’t be opened'],
  ]) {
    await executeSql(page, `PRAGMA user_version = ${version}`);
    await page.reload();
    await page.getByRole('heading', { name: title }).waitFor();
    await tour.audit(`database-version-${version}`);
  }
});

test.describe('with 80-character names', () => {
  test.beforeEach(({ page }) => openWithLongNames(page));

  test('the boards and a project are accessible', async ({ tour }) => {
    await tour.openAndAudit('Miniatures', 'miniatures', 'radio');
    await tour.openAndAudit('Units', 'units', 'radio');
    await tour.auditSheet('New unit', 'new-unit');
    await tour.openAndAudit('Projects', 'projects', 'radio');
    await tour.auditSheet('New project', 'new-project');
    await tour.openAndAudit(/Crimson Watch/, 'project');
    await tour.auditSheet('Status:', 'status');
    await tour.openAndAudit('Project actions', 'project-menu');
    await tour.auditSheet('Delete project', 'delete-project');
  });

  test('a miniature and its photos are accessible', async ({ page, tour }) => {
    await tour.tap('Units', 'radio');
    await tour.openAndAudit(/^(?!Paint ).*Gate Wardens/, 'miniature');
    await tour.auditSheet('Change scheme', 'pick-scheme');
    await tour.openAndAudit('Miniature actions', 'miniature-menu');
    await tour.auditSheet('Move to another project', 'pick-project');
    await tour.openAndAudit('Add a step', 'new-step');
    await page.getByRole('textbox', { name: 'What to do' }).fill('Pin the spears');
    await tour.openAndAudit(/^Save$/, 'steps');
    await tour.openAndAudit('Actions for Pin', 'step-menu');
    await tour.auditSheet('Move step', 'move-step');
    await pickPhoto(page);
    await page.getByRole('textbox', { name: 'Caption' }).waitFor();
    await tour.audit('new-photo');
    await savePhotoForm(page, { caption: NAME_PADDING });
    await tour.openAndAudit(/ photo:/, 'photo-viewer');
    await tour.auditSheet('Edit photo', 'edit-photo');
  });

  test('desk mode and the painted record are accessible', async ({ tour }) => {
    await tour.openAndAudit('Paint Gate Wardens', 'desk-mode');
    await tour.auditSheet('Bottles to pull', 'bottles-to-pull');
    await tour.openAndAudit(/^Done$/, 'desk-mode-last-step');
    await tour.openAndAudit(/^Done$/, 'desk-mode-finished');
    await tour.openAndAudit('View as painted', 'as-painted');
    await tour.auditSheet('Paint another like this', 'paint-another');
  });

  test('the schemes are accessible', async ({ tour }) => {
    await tour.openAndAudit('Schemes', 'schemes', 'tab');
    await tour.auditSheet('New scheme', 'new-scheme');
    await tour.openAndAudit(/^Crimson cloaks/, 'scheme');
    await tour.auditSheet(/^Export$/, 'export-menu');
    await tour.auditSheet('Scheme options', 'scheme-menu');
    await tour.auditSheet('Options for layer 2', 'layer-menu');
    await tour.openAndAudit('Copy an area', 'copy-from-scheme');
    await tour.auditSheet('Marsh skin', 'copy-area');
    await tour.tap('Add several layers');
    await tour.openAndAudit('Abaddon Black', 'several-layers');
  });

  test('the layer editor is accessible', async ({ page, tour }) => {
    await tour.tap('Schemes', 'tab');
    await tour.tap(/^Crimson cloaks/);
    await tour.openAndAudit('Evil Sunz Scarlet', 'layer');
    await tour.auditSheet(/Bonewhite.*Vallejo/, 'paint-menu');
    await tour.auditSheet('Scale mix', 'scale-mix');
    await tour.openAndAudit('Test strip', 'test-strip');
    await tour.tap('Compare with a target color');
    await page.getByRole('textbox', { name: 'Target color' }).fill('#D04040');
    await tour.auditSheet('Show color picker', 'test-strip-target');
    await tour.auditSheet('Add additive', 'additive-chooser');
    await tour.openAndAudit('Add paint', 'paint-chooser');
    await tour.openAndAudit(/^New bottle$/, 'new-bottle-sheet');
    await page.getByRole('textbox', { name: 'Name' }).fill('House ochre');
    await tour.openAndAudit('Save and use', 'no-estimate');
    await tour.auditSheet('Set a swatch', 'set-swatch');
  });

  test('the mix finder and the substitutes are accessible', async ({ tour }) => {
    await tour.tap('Schemes', 'tab');
    await tour.tap(/^Crimson cloaks/);
    await tour.openAndAudit('Empty: Mephiston Red', 'ran-out');
    await tour.openAndAudit(/^Mix$/, 'ran-out-mix', 'radio');
    await tour.openAndAudit('Other brands', 'ran-out-other-brands', 'radio');
    await tour.tap('Close');
    await tour.tap('Evil Sunz Scarlet');
    await tour.openAndAudit('Find a mix', 'find-mix');
    await tour.auditSheet('Aim for a catalog paint', 'catalog-target');
  });

  test('the paints and the catalog are accessible', async ({ page, tour }) => {
    await tour.openAndAudit('Paints', 'paints', 'tab');
    await tour.auditSheet('Filter by brand', 'brand-filter');
    await tour.openAndAudit('To buy', 'shopping-list');
    await tour.openAndAudit('Bought', 'toast');
    await tour.goBack();
    await page.getByRole('searchbox').fill('khorne');
    await tour.openAndAudit('Khorne Red', 'bottle');
    await tour.auditSheet('Delete bottle', 'delete-bottle');
    await tour.goBack();
    await tour.openAndAudit('Add paints', 'add-paints-menu');
    await tour.openAndAudit('Pick from the catalog', 'catalog');
    await page.getByRole('searchbox').fill('sotek green');
    await tour.openAndAudit('Sotek Green', 'catalog-selection', 'checkbox');
    await tour.auditSheet('Review', 'catalog-review');
    await tour.openAndAudit('Type one in', 'new-bottle');
  });

  test('the imports are accessible', async ({ page, tour }) => {
    await tour.tap('Paints', 'tab');
    await tour.tap('Add paints');
    await tour.openAndAudit('Import a CSV or list', 'inventory-import');
    await chooseCsvFile(
      page,
      `Brand,Name,Qty\nVallejo,Khaki,1\nCitadel,Sotek Gren,1\nOwn,${NAME_PADDING},1\nOwn,Rust,plenty`,
    );
    await tour.auditSheet('Columns', 'column-mapping');
    await tour.audit('inventory-preview');
    await tour.openAndAudit(/^Suggestions/, 'inventory-suggestions', 'radio');
    await tour.auditSheet('Other suggestions for Khaki', 'suggestions');
  });

  test('a friend’s scheme is accessible', async ({ page, tour }) => {
    await tour.tap('Schemes', 'tab');
    await tour.tap(/^Crimson cloaks/);
    const csv = await exportLayerCsv(page);
    await tour.goBack();
    await tour.openAndAudit('Import a scheme', 'scheme-import');
    await chooseCsvFile(page, csv.replaceAll('Khorne Red', 'Gore Red'));
    await page.getByRole('button', { name: 'Add scheme' }).waitFor();
    await tour.audit('scheme-preview');
    await tour.auditSheet('Gore Red', 'scheme-substitute');
  });

  test('the Handbook and Settings are accessible', async ({ page, tour }) => {
    await tour.openAndAudit('Handbook', 'handbook', 'tab');
    await tour.openAndAudit(/test model/i, 'article');
    await tour.goBack();
    await tour.openAndAudit(/^Settings$/, 'settings');
    await tour.auditSheet('Drop label', 'mixing-defaults');
    await tour.auditSheet('Delete all data', 'delete-all');
    await pickBackup(page, await saveBackup(page));
    await page.getByRole('button', { name: 'Replace and restore' }).waitFor();
    await tour.audit('restore');
    await tour.tap('Close');
    await tour.openAndAudit('About Ferrule', 'about');
    await tour.auditSheet(/^ISC/, 'license');
  });
});
