import { brushStepSchema, createBrushStep } from '../../domain/brushStep';
import { ROWS_PER_BATCH } from '../../domain/library';
import { MAX_MIX_ROW_COUNT } from '../../domain/recipe';
import { MAX_LINE_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/validation';
import { buildBottle, buildRecipe } from '../../test/builders';
import {
  MAX_ARCHIVE_BYTES,
  MAX_CONTENT_BYTES,
  MAX_ENTRY_COUNT,
  MAX_JSON_BYTES,
  MAX_JSON_FILE_BYTES,
  hasExactNames,
  validateEntries,
} from './archiveEntries';

/** An empty manifest, and `count` entries that share `totalSize`. */
function buildEntries(count, extension, totalSize) {
  const entries = Array.from({ length: count }, (_, index) => ({
    name: `entry-${index}.${extension}`,
    size: totalSize / count,
  }));
  return [{ name: 'manifest.json', size: 0 }, ...entries];
}

describe.each([
  ['entry count', excess => buildEntries(MAX_ENTRY_COUNT - 1 + excess, 'jpg', 0)],
  ['content size', excess => buildEntries(8, 'jpg', MAX_CONTENT_BYTES + excess)],
  ['JSON size', excess => buildEntries(8, 'json', MAX_JSON_BYTES + excess)],
])('the %s limit', (_limit, buildWithExcess) => {
  it('can be reached', () => {
    expect(() => validateEntries(buildWithExcess(0))).not.toThrow();
  });

  it('cannot be exceeded', () => {
    expect(() => validateEntries(buildWithExcess(1))).toThrow('past the limit');
  });
});

test('the archive limit covers the headers and deflate overhead of the largest content', () => {
  const maxHeaderBytes = 500;
  const maxDeflateRatio = 1.001;
  expect(MAX_ARCHIVE_BYTES).toBeGreaterThan(
    MAX_CONTENT_BYTES * maxDeflateRatio + MAX_ENTRY_COUNT * maxHeaderBytes,
  );
});

test('a batch of the largest possible rows fits in one record file', () => {
  // A lone surrogate is the longest code point in JSON, at six bytes.
  const fillText = length => '\ud800'.repeat(length);
  const name = fillText(MAX_NAME_LENGTH);
  const line = fillText(MAX_LINE_LENGTH);
  const bottle = buildBottle({ brand: name, name: name + name, range: name, code: name });
  const frozenRecipe = buildRecipe(Array(MAX_MIX_ROW_COUNT).fill([bottle, 1]), {
    title: name,
    area: name,
    brush: name,
    dilution: line,
    technique: fillText(MAX_NOTES_LENGTH),
    additives: Array(MAX_MIX_ROW_COUNT).fill({ bottle, label: name, parts: 1 }),
  });
  const step = createBrushStep({ miniatureId: 'id', layerId: 'id', position: 0, text: line });
  const rowJson = JSON.stringify(brushStepSchema.parse({ ...step, frozenRecipe }));

  expect(Buffer.byteLength(rowJson) * ROWS_PER_BATCH).toBeLessThan(MAX_JSON_FILE_BYTES);
});

test('hasExactNames rejects a repeated entry in place of a missing one', () => {
  const entry = { name: 'a.jpg', size: 1 };
  expect(hasExactNames([entry, entry], ['a.jpg', 'b.jpg'])).toBe(false);
});
