import fc from 'fast-check';
import { createInventoryExport } from '../../documents/inventoryExport';
import { parseInventoryList } from '../../documents/inventoryImport';
import { listOpenSuggestions, planImport } from '../../domain/imports/importPlan';
import { addBottle, buildBottle } from '../../test/builders';
import { formatExport } from '../../test/csvFiles';
import { createTestContext } from '../../test/testContext';
import { listBottles } from '../bottles/bottles';
import { importInventory, pickInventoryFile, reviewInventory } from './inventoryImport';

let context;

const reviewLines = lines => reviewInventory(context, parseInventoryList(lines.join('\n')));
const formatLabel = ({ brand, range, name }) => `${brand},${range},${name}`;

async function planLines(lines, { acceptsSuggestions = false } = {}) {
  const review = await reviewLines(lines);
  const accepted = acceptsSuggestions ? listOpenSuggestions(review.rows, new Map()) : [];
  return planImport(review, new Map(accepted.map(candidate => [candidate.line, candidate])));
}

/** Returns the inventory after the import. */
async function importLines(lines, options) {
  const { additions } = await planLines(lines, options);
  await importInventory(context, () => {}, additions);
  return listBottles(context);
}

async function listSuggestions(...labels) {
  const { rows } = await reviewLines(['Brand,Range,Name', ...labels]);
  return rows[0].suggestions.map(({ fields }) => formatLabel(fields));
}

beforeEach(async () => {
  context = await createTestContext();
});

describe('pickInventoryFile', () => {
  it('returns null when the picker is cancelled', async () => {
    expect(await pickInventoryFile(context)).toBeNull();
  });

  it('leaves no copy of the file', async () => {
    context.platform.filePicker.nextPick = { name: 'mine.csv', content: 'Name\nMoss' };

    await pickInventoryFile(context);

    expect(context.platform.files.listAllFiles()).toEqual([]);
  });

  it('refuses a file over 5 MB', async () => {
    context.platform.filePicker.nextPick = { name: 'big.csv', content: new Uint8Array(6e6) };

    await expect(pickInventoryFile(context)).rejects.toThrow('larger than 5 MB');
  });
});

describe('catalog swatches', () => {
  it('go to a row that names one catalog paint in another spelling', async () => {
    expect(await importLines(['Brand,Range,Name', 'GW,base,bugmans glow'])).toMatchObject([
      { brand: 'Citadel', range: 'Base', name: "Bugman's Glow", swatchHex: expect.any(String) },
    ]);
  });

  it('go to a color that is sold in several ranges, without a guess at the range', async () => {
    expect(await importLines(['Brand,Name', 'Citadel,Dawnstone'])).toMatchObject([
      { range: '', swatchHex: '#697068' },
    ]);
  });

  it.each(['Vallejo,Khaki', 'Citadel,Mephistn Red'])('do not go to %s unasked', async row => {
    expect(await importLines(['Brand,Name', row])).toMatchObject([{ swatchHex: null }]);
  });

  it('are not used in a file that has swatches', async () => {
    const bottles = await importLines(['Name,Hex', 'Abaddon Black,000000', 'Dawnstone,']);

    expect(bottles.map(bottle => bottle.swatchHex)).toEqual(['#000000', null]);
  });

  it('are not used for the app’s own export', async () => {
    const fields = { brand: 'GW', name: 'Mephiston Red', swatchHex: null };
    const text = formatExport(createInventoryExport([buildBottle(fields)]));

    expect(await importLines([text])).toMatchObject([fields]);
  });
});

describe('suggestions', () => {
  it.each([
    ['a typo', 'Citadel,Air,Mephistn Red', 'Citadel,Air,Mephiston Red'],
    ['part of a name', 'Citadel,Base,Mephiston', 'Citadel,Base,Mephiston Red'],
    ['a misspelled brand', 'Valejo,Game Color,Bonewhite', 'Vallejo,Game Color,Bone White'],
    ['a brand inside the name', ',,Vallejo Bonewhite', 'Vallejo,Game Color,Bone White'],
    ['another name for the range', 'Vallejo,Game Ink,Sepia', 'Vallejo,Game Color,Sepia'],
  ])('start with the right paint for %s', async (_, label, expected) => {
    expect((await listSuggestions(label))[0]).toBe(expected);
  });

  it('list each range of an ambiguous name', async () => {
    expect(await listSuggestions('Vallejo,,Khaki')).toEqual(
      expect.arrayContaining(['Vallejo,Game Color,Khaki', 'Vallejo,Model Color,Khaki']),
    );
  });

  it.each([
    ['another brand’s paint', ['Acme,Studio,Khaki']],
    ['a paint for a pigment', ['Vallejo,Pigments,Khaki']],
    ['a spray primer for a brush paint', ['Citadel,Layer,Death Guard Green']],
    ['a paint that only has the named color', ['Citadel,Base,Dark Red']],
    ['a paint that another row names', ['Vallejo,Game Ink,Sepia', 'Vallejo,Game Color,Sepia']],
  ])('leave out %s', async (_, labels) => {
    expect(await listSuggestions(...labels)).toEqual([]);
  });

  it('keep the row’s own code, finish, stock and notes when accepted', async () => {
    const lines = ['Name,Code,Finish,Qty,Notes', 'Mephistn Red,21-03,Satin,0.5,Old pot'];

    expect(await importLines(lines, { acceptsSuggestions: true })).toMatchObject([
      { name: 'Mephiston Red', code: '21-03', finish: 'satin', status: 'low', notes: 'Old pot' },
    ]);
  });
});

describe('a pasted list', () => {
  it.each([
    ['- Zinnia Pink', { name: 'Zinnia Pink', quantity: 1 }],
    ['1. 2x Zinnia Pink', { name: 'Zinnia Pink', quantity: 2 }],
    ['Zinnia Pink x3', { name: 'Zinnia Pink', quantity: 3 }],
    ['Zinnia Pink X3', { name: 'Zinnia Pink X3', quantity: 1 }],
    [
      'Vallejo\t70.950\tZinnia Pink\t#FF88AA\t2',
      { brand: 'Vallejo', code: '70.950', name: 'Zinnia Pink', swatchHex: '#FF88AA', quantity: 2 },
    ],
  ])('reads %j', async (line, fields) => {
    expect(await importLines([line])).toMatchObject([fields]);
  });

  it('keeps the lines above a word that could be a column name', async () => {
    expect(await importLines(['Zinnia Pink', 'Notes', 'Zinnia Red'])).toHaveLength(3);
  });
});

describe('two rows of one paint', () => {
  it('become one bottle with both quantities', async () => {
    expect(
      await importLines(['Name,Qty,Notes', 'Zinnia,0.5,small', 'ZINNIA,2,large']),
    ).toMatchObject([{ quantity: 3, status: 'owned', notes: 'small\nlarge' }]);
  });

  it('are a problem when their codes differ', async () => {
    const { problems } = await planLines(['Name,Code', 'Zinnia,A1', 'Zinnia,B2']);

    expect(problems).toEqual([{ line: 3, message: expect.stringContaining('also on line 2') }]);
  });
});

describe('importInventory', () => {
  it('leaves an existing bottle unchanged', async () => {
    const bottle = await addBottle(context, { name: 'Zinnia', quantity: 1 });

    expect(await importLines(['Brand,Name,Qty', 'Games Workshop,zinnia,5'])).toEqual([bottle]);
  });

  it('adds the same name in another range', async () => {
    await addBottle(context, { name: 'Zinnia', range: 'Base' });

    expect(await importLines(['Brand,Range,Name', 'Citadel,Air,Zinnia'])).toHaveLength(2);
  });

  it('adds nothing the second time', async () => {
    const rowArbitrary = fc.tuple(
      fc.constantFrom('', 'Citadel', 'GW', 'Vallejo', 'Acme'),
      fc.constantFrom('', 'Base', 'Dry', 'Game Color', 'Game Ink'),
      fc.constantFrom('Khaki', 'Dawnstone', 'Dawnston', 'Mephiston Red', 'Mephiston', 'Sepia'),
      fc.constantFrom('', 'A1', 'B2'),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary), fc.boolean(), async (rows, acceptsSuggestions) => {
        await context.repository.runTransaction(store => store.bottles.deleteMany({}));
        const lines = ['Brand,Range,Name,Code', ...rows.map(row => row.join(','))];
        const bottles = await importLines(lines, { acceptsSuggestions });

        expect(await importLines(lines)).toEqual(bottles);
      }),
    );
  });

  it('rolls back earlier batches when a later one fails', async () => {
    const bottles = [
      ...Array.from({ length: 500 }, () => buildBottle()),
      buildBottle({ name: '' }),
    ];
    const additions = new Map(bottles.map(fields => [fields.id, { fields }]));

    await expect(importInventory(context, () => {}, additions)).rejects.toThrow('Enter a name');

    expect(await listBottles(context)).toEqual([]);
  });

  it('rolls back when it is aborted', async () => {
    const bottles = Array.from({ length: 5000 }, () => buildBottle());
    const additions = new Map(bottles.map(fields => [fields.id, { fields }]));
    const controller = new AbortController();

    const result = importInventory(context, () => controller.abort(), additions, controller.signal);

    await expect(result).rejects.toThrow('aborted');
    expect(await listBottles(context)).toEqual([]);
  });
});
