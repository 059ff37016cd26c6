import { readInventory } from '../../documents/inventoryImport';
import { TABLE_NAMES } from '../../domain/entities';
import { ESTIMATE_CAVEAT } from '../../domain/mixing';
import { addBottle, addScheme, buildRecipe } from '../../test/builders';
import { parseRows } from '../../test/csvFiles';
import { createFilledContext } from '../../test/filledLibrary';
import { addMiniature, tickStep } from '../../test/projectBuilders';
import { createTestContext, readAllTables } from '../../test/testContext';
import { deleteScheme } from '../schemes/schemes';
import { updateSettings } from '../settings/settings';
import { exportAllData, exportInventory, exportLayers } from './csvExports';

let context, scheme;

const findSharedFile = name => context.platform.share.sharedFiles.find(file => file.name === name);
const readSharedRows = name => parseRows(findSharedFile(name).text);

beforeEach(async () => {
  context = await createTestContext();
  const black = await addBottle(context, { name: 'Black', swatchHex: '#000000', code: '70.950' });
  const white = await addBottle(context, { name: 'White', swatchHex: '#FFFFFF' });
  ({ scheme } = await addScheme(context, [
    buildRecipe(
      [
        [black, 1],
        [white, 1],
      ],
      { targetDrops: 30, lossPercent: 10, additives: [{ bottle: null, label: 'Water', parts: 1 }] },
    ),
    buildRecipe([], { type: 'varnish' }),
  ]));
});

describe('exportInventory', () => {
  it('shares one row for each bottle', async () => {
    await exportInventory(context);

    expect(readSharedRows('ferrule-inventory.csv')).toMatchObject([
      { Name: 'Black', Code: "'70.950", Swatch: '#000000', Status: 'Owned', Quantity: '1' },
      { Name: 'White' },
    ]);
  });
});

describe('exportLayers', () => {
  it('writes each layer’s mix, estimate and caveat', async () => {
    await exportLayers(context, scheme.id);

    expect(readSharedRows('crimson-cloaks-layers.csv')).toMatchObject([
      {
        Position: '1',
        Mix: '1 Black + 1 White + 1 Water',
        Estimate: '#070707',
        Caveat: ESTIMATE_CAVEAT,
      },
      { Position: '2', Type: 'Varnish', Mix: '', Estimate: '' },
    ]);
  });

  it('writes drop counts with the painter’s label', async () => {
    await updateSettings(context, { dropLabel: 'gotas' });

    await exportLayers(context, scheme.id);

    expect(readSharedRows('crimson-cloaks-layers.csv')[0]).toMatchObject({
      'Total drops': '33',
      'Drop label': 'gotas',
      'Paint 2 drops': '11',
      'Additive 1 drops': '11',
    });
  });
});

describe('exportAllData', () => {
  it('shares every row of every table', async () => {
    context = await createFilledContext();
    const tables = await readAllTables(context);

    await exportAllData(context);

    for (const tableName of TABLE_NAMES) {
      const fileName = `${tableName.replace(/[A-Z]/, '-$&').toLowerCase()}.csv`;
      expect(readSharedRows(fileName)).toMatchObject(tables[tableName].map(({ id }) => ({ id })));
    }
  });

  it('includes a frozen recipe whose scheme has been deleted', async () => {
    const miniature = await addMiniature(context, { schemeId: scheme.id });
    await tickStep(context, miniature, 0);
    await deleteScheme(context, scheme.id);

    await exportAllData(context);

    expect(readSharedRows('frozen-recipes.csv')).toMatchObject([
      { 'Miniature id': miniature.id, Mix: '1 Black + 1 White + 1 Water' },
    ]);
  });

  it('puts the caveat beside stored estimates', async () => {
    await exportAllData(context);

    expect(readSharedRows('layers.csv')[0]).toMatchObject({
      predictedHex: '#070707',
      caveat: ESTIMATE_CAVEAT,
    });
  });

  it('writes a bottles file that the inventory import reads', async () => {
    await exportAllData(context);

    const { bottles } = await readAllTables(context);
    expect(bottles).toMatchObject(readInventory(findSharedFile('bottles.csv').bytes).rows);
  });

  it('shares nothing and leaves no file when a later file fails', async () => {
    const { files, share } = context.platform;
    const { writeText } = files;
    jest
      .spyOn(files, 'writeText')
      .mockImplementationOnce(writeText)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportAllData(context)).rejects.toThrow('ENOSPC');

    expect([share.sharedFiles, files.listAllFiles()]).toEqual([[], []]);
  });
});
