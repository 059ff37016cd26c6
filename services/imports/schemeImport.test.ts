import { getPaintKey } from '../../domain/bottle';
import { formatMix } from '../../domain/recipeLines';
import { addBottle, addScheme, buildBottle, buildRecipe } from '../../test/builders';
import { createTestContext, readAllTables } from '../../test/testContext';
import { listBottles } from '../bottles/bottles';
import { exportLayers } from '../exports/csvExports';
import { findSchemeDetail } from '../schemes/schemes';
import { importScheme, pickSchemeFile } from './schemeImport';

const RED = buildBottle({ name: 'Red', swatchHex: '#AA2020' });
const BONE = buildBottle({ name: 'Bone', swatchHex: '#DDD0A0' });

let context, friendCsv;

async function exportText(sourceContext, scheme) {
  await exportLayers(sourceContext, scheme.id);
  return sourceContext.platform.share.sharedFiles.at(-1).text;
}

async function importWithLinks(substitutes = []) {
  const { scheme, links } = await pickSchemeFile(context);
  const { id } = await importScheme(context, {
    scheme,
    links: new Map([...links, ...substitutes]),
  });
  return findSchemeDetail(context, id);
}

beforeEach(async () => {
  const friendContext = await createTestContext();
  const red = await addBottle(friendContext, RED);
  const bone = await addBottle(friendContext, BONE);
  const medium = await addBottle(friendContext, { name: 'Medium', swatchHex: null });
  const additives = [
    { bottle: medium, label: '', parts: 0.25 },
    { bottle: null, label: 'Water', parts: null },
  ];
  const { scheme } = await addScheme(
    friendContext,
    [
      buildRecipe([[red, 1]]),
      buildRecipe(
        [
          [red, 1.1],
          [bone, 2.2],
        ],
        { additives, targetDrops: 30, lossPercent: 12.5 },
      ),
    ],
    { description: 'Second company' },
  );
  friendCsv = await exportText(friendContext, scheme);
  context = await createTestContext();
  context.platform.filePicker.nextPick = { name: 'layers.csv', content: friendCsv };
});

describe('pickSchemeFile', () => {
  it('writes nothing', async () => {
    const tables = await readAllTables(context);

    await pickSchemeFile(context);

    expect(await readAllTables(context)).toEqual(tables);
  });

  it('links a bottle whose brand is spelled differently', async () => {
    const bottle = await addBottle(context, { name: 'Red', brand: 'Games Workshop' });

    expect((await pickSchemeFile(context)).links).toEqual(new Map([[getPaintKey(RED), bottle]]));
  });

  it('does not link the same name in another range', async () => {
    await addBottle(context, { name: 'Red', range: 'Air' });

    expect((await pickSchemeFile(context)).links.size).toBe(0);
  });
});

describe('importScheme', () => {
  it('creates a scheme that exports as the same file', async () => {
    const { scheme } = await importWithLinks();

    expect(await exportText(context, scheme)).toBe(friendCsv);
  });

  it('adds only the unlinked paints, to the wishlist', async () => {
    await addBottle(context, { name: 'Red' });

    await importWithLinks();

    expect(await listBottles(context)).toMatchObject([
      { name: 'Bone', status: 'wishlist', quantity: 0 },
      { name: 'Medium', status: 'wishlist', quantity: 0 },
      { name: 'Red', status: 'owned', quantity: 1 },
    ]);
  });

  it('estimates from the painter’s own swatch', async () => {
    await addBottle(context, { name: 'Red', swatchHex: '#FF0000' });

    expect((await importWithLinks()).layers[0].predictedHex).toBe('#FF0000');
  });

  it('adds up the parts of paints that have the same substitute', async () => {
    const rust = await addBottle(context, { name: 'Rust' });

    const { layers } = await importWithLinks([RED, BONE].map(paint => [getPaintKey(paint), rust]));

    expect(formatMix(layers[1])).toBe('3.3 Rust + 0.25 Medium + Water');
  });

  it('keeps a scheme of the same name, and renames the new one', async () => {
    const existing = await addScheme(context);

    const { scheme } = await importWithLinks();

    expect(scheme.name).toBe('Crimson cloaks (imported)');
    expect(await findSchemeDetail(context, existing.scheme.id)).toEqual(existing);
  });

  it('adds no wishlist bottle when the scheme cannot be written', async () => {
    const tables = await readAllTables(context);
    const deletedBottle = buildBottle();

    await expect(importWithLinks([[getPaintKey(RED), deletedBottle]])).rejects.toThrow();

    expect(await readAllTables(context)).toEqual(tables);
  });
});
