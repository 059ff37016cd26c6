import { groupBy } from './collections';
import { type PaintDocument, PaintIndex, type SearchablePaint } from './search/paintIndex';
import { splitWords } from './search/searchTerms';
import { foldText } from './text';
import { mapInTimeSlices } from './timeSlicing';

/** Returns the paints that have every word of `query`, best first. An empty query returns all. */
export type PaintSearch<Item> = (query: string) => Item[];

interface Entry<Item> {
  paint: Item;
  document: PaintDocument;
}

/** Exceeds the range of `getNameScore`, which therefore only breaks ties. */
const WORD_SCORE_WEIGHT = 1000;

/** Prefers the name exactly as typed, then one that the query contains, then the shortest. */
function getNameScore({ foldedName, nameWordCount }: PaintDocument, foldedQuery: string): number {
  if (foldedName === foldedQuery) {
    return 1;
  }
  return foldedQuery.includes(foldedName) ? 0 : -nameWordCount;
}

function createSearch<Item>(entries: Entry<Item>[], index: PaintIndex): PaintSearch<Item> {
  return query => {
    const scoresByWord = index.scoreWords(splitWords(query));
    if (scoresByWord.length === 0) {
      return entries.map(entry => entry.paint);
    }
    const foldedQuery = foldText(query);

    function getScore(document: PaintDocument): number {
      let score = getNameScore(document, foldedQuery);
      for (const scores of scoresByWord) {
        score += WORD_SCORE_WEIGHT * (scores[document.id] ?? 0);
      }
      return score;
    }

    let hits = entries;
    for (const scores of scoresByWord) {
      hits = hits.filter(entry => scores[entry.document.id] !== 0);
    }
    // Thousands of hits share a few dozen scores, so sorting the groups is much cheaper.
    return [...groupBy(hits, hit => getScore(hit.document))]
      .sort(([firstScore], [secondScore]) => secondScore - firstScore)
      .flatMap(([, group]) => group.map(hit => hit.paint));
  };
}

function createEntry<Item extends SearchablePaint>(paint: Item, index: PaintIndex): Entry<Item> {
  return { paint, document: index.addPaint(paint) };
}

/**
 * Searches names, codes, brands, ranges, types and the swatch's color in words. Words may come in
 * any order, and each may be a prefix or have one typo. Equal results keep the order of `paints`.
 *
 * Pass the `index` used for an earlier version of `paints` to index only the changed records.
 */
export function createPaintSearch<Item extends SearchablePaint>(
  paints: readonly Item[],
  index = new PaintIndex(),
): PaintSearch<Item> {
  const entries = paints.map(paint => createEntry(paint, index));
  return createSearch(entries, index);
}

/** Like `createPaintSearch`, but yields to the event loop while it indexes. */
export async function createPaintSearchInSlices<Item extends SearchablePaint>(
  paints: readonly Item[],
  index = new PaintIndex(),
): Promise<PaintSearch<Item>> {
  return createSearch(await mapInTimeSlices(paints, paint => createEntry(paint, index)), index);
}
