import SearchableMap from 'minisearch/SearchableMap';
import type { Paint } from '../bottle';
import { listBrandAliases } from '../catalog/brands';
import { describeColor } from '../colorName';
import { foldText } from '../text';
import {
  joinAdjacentWords,
  listAliasTerms,
  listCodeTerms,
  listSpellings,
  listTextTerms,
  listTranspositions,
} from './searchTerms';

export type SearchablePaint = Pick<Paint, 'name'> &
  Partial<Pick<Paint, 'brand' | 'range' | 'code' | 'swatchHex' | 'paintType'>>;

export interface PaintDocument {
  id: number;
  foldedName: string;
  nameWordCount: number;
}

type HitKind = 'exact' | 'prefix' | 'typo';

/** The score of one query word in each field. A typo scores far below any other hit. */
const FIELDS = {
  name: { listTerms: listTextTerms, scores: { exact: 100, prefix: 97, typo: 10 } },
  code: { listTerms: listCodeTerms, scores: { exact: 100, prefix: 97, typo: 10 } },
  origin: { listTerms: listTextTerms, scores: { exact: 98, prefix: 96, typo: 8 } },
  description: { listTerms: listTextTerms, scores: { exact: 95, prefix: 93, typo: 5 } },
  brandAliases: {
    listTerms: (brand: string) => listBrandAliases(brand).flatMap(listAliasTerms),
    scores: { exact: 90, prefix: 0, typo: 0 },
  },
};

// A number that differs by one digit is another product, not a typo.
const TYPO_TOLERANT_WORD = /^\D{3,}$/;

/** The documents that have the same text in one field. */
interface PostingList {
  scores: Record<HitKind, number>;
  documentIds: number[];
}

/**
 * An inverted index on MiniSearch's radix tree. A document is identified by its text and is never
 * removed, so successive versions of a list share one index and add only what has changed.
 */
export class PaintIndex {
  private readonly documentsByText = new Map<string, PaintDocument>();
  private readonly postingsByFieldText = new Map<string, PostingList>();
  private readonly postingsByTerm = new SearchableMap<PostingList[]>();

  /** Returns the existing document if a paint with the same text has been added. */
  addPaint(paint: SearchablePaint): PaintDocument {
    const { name, brand = '', range = '', code = '', swatchHex, paintType } = paint;
    const text = `${name}\0${brand}\0${range}\0${code}\0${swatchHex}\0${paintType}`;
    let document = this.documentsByText.get(text);
    if (!document) {
      const id = this.documentsByText.size;
      const foldedName = foldText(name);
      document = { id, foldedName, nameWordCount: foldedName.split(' ').length };
      this.documentsByText.set(text, document);
      this.addField(id, 'name', name);
      this.addField(id, 'code', code);
      this.addField(id, 'origin', `${brand} ${range}`);
      this.addField(id, 'description', describePaint(paint));
      this.addField(id, 'brandAliases', brand);
    }
    return document;
  }

  /** Returns each word's best score by document id. Zero means that the word is not found. */
  scoreWords(words: readonly string[]): Uint8Array[] {
    return words.map((word, index) => {
      const scores = new Uint8Array(this.documentsByText.size);
      const compounds = joinAdjacentWords(words.slice(Math.max(0, index - 1), index + 2));
      for (const term of [word, ...compounds].flatMap(listSpellings)) {
        for (const [indexedTerm, postings] of this.postingsByTerm.atPrefix(term)) {
          recordHits(scores, postings, indexedTerm === term ? 'exact' : 'prefix');
        }
      }
      if (TYPO_TOLERANT_WORD.test(word)) {
        for (const term of listSpellings(word)) {
          recordHits(scores, this.findPostingsWithinOneTypo(term), 'typo');
        }
      }
      return scores;
    });
  }

  private addField(documentId: number, field: keyof typeof FIELDS, text: string): void {
    const key = `${field}\0${text}`;
    let postingList = this.postingsByFieldText.get(key);
    if (!postingList) {
      const { listTerms, scores } = FIELDS[field];
      postingList = { scores, documentIds: [] };
      this.postingsByFieldText.set(key, postingList);
      for (const term of listTerms(text)) {
        this.postingsByTerm.fetch(term, () => []).push(postingList);
      }
    }
    postingList.documentIds.push(documentId);
  }

  // Levenshtein distance counts a transposition as two edits, so those are looked up separately.
  private findPostingsWithinOneTypo(term: string): PostingList[] {
    return [
      ...[...this.postingsByTerm.fuzzyGet(term, 1).values()].flatMap(([postings]) => postings),
      ...listTranspositions(term).flatMap(variant => this.postingsByTerm.get(variant) ?? []),
    ];
  }
}

/** "dark brown wash". Omits the paint types that would not narrow a search. */
function describePaint({ swatchHex, paintType = 'other' }: SearchablePaint): string {
  const color = swatchHex ? describeColor(swatchHex) : '';
  return paintType === 'acrylic' || paintType === 'other' ? color : `${color} ${paintType}`;
}

function recordHits(bestScores: Uint8Array, postings: PostingList[], kind: HitKind): void {
  for (const { scores, documentIds } of postings) {
    const score = scores[kind];
    for (const id of documentIds) {
      if (score > (bestScores[id] ?? 0)) {
        bestScores[id] = score;
      }
    }
  }
}
