import { uniqueBy } from './collections';
import { type DistanceFunction, createDistanceFunction, findNearestByColor } from './colorDistance';
import { type Rgb, parseHex, toRgb } from './hex';
import { fromKsRatio, predictMix, toKsRatio } from './mixing';
import { getGreatestCommonDivisor } from './numbers';

const MAX_MIX_COUNT = 4;
const MAX_INGREDIENT_COUNT = 3;
const MAX_TOTAL_PARTS = 10;

/** Paint models disagree most about mixes of distant colors, so only near bottles are tried. */
const CANDIDATE_COUNT = 16;
/** How many colors the candidates are chosen from. */
const PREFILTER_COUNT = 100;
/** How many mixes of each size the search extends by another part. */
const BEAM_WIDTH = 8;

// In CIEDE2000 units: how much nearer a mix must be to justify another bottle, or another part.
const INGREDIENT_COST = 0.4;
const PART_COST = 0.02;

export interface BottleColor {
  id: string;
  /** A stored swatch: "#RRGGBB". */
  hex: string;
}

export interface FoundMix {
  /** The estimate of `predictMix`. */
  hex: string;
  /** Whole parts in lowest terms, largest first. */
  ingredients: { id: string; parts: number }[];
}

interface Candidate extends BottleColor {
  rgb: Rgb;
  ksRatios: Rgb;
}

interface Row {
  candidate: Candidate;
  parts: number;
}

interface ScoredMix {
  rows: Row[];
  cost: number;
}

function mapChannels(channels: Rgb, convertChannel: (channel: number) => number): Rgb {
  return [convertChannel(channels[0]), convertChannel(channels[1]), convertChannel(channels[2])];
}

/** Keeps the colors nearest in sRGB, which costs a fraction of CIEDE2000 in a large inventory. */
function prefilterBottles(targetHex: string, bottles: readonly BottleColor[]): BottleColor[] {
  const target = toRgb(targetHex);
  const squaredDistances = bottles.map(bottle => {
    const rgb = toRgb(bottle.hex);
    const red = rgb[0] - target[0];
    const green = rgb[1] - target[1];
    const blue = rgb[2] - target[2];
    return red * red + green * green + blue * blue;
  });
  const limit = new Uint32Array(new Set(squaredDistances)).sort()[PREFILTER_COUNT] ?? Infinity;
  return bottles.filter((_, index) => (squaredDistances[index] ?? 0) < limit);
}

function selectCandidates(targetHex: string, bottles: readonly BottleColor[]): Candidate[] {
  const getHex = (bottle: BottleColor) => bottle.hex;
  const nearBottles = uniqueBy(prefilterBottles(targetHex, bottles), getHex);
  return findNearestByColor(targetHex, nearBottles, getHex, CANDIDATE_COUNT).map(({ item }) => {
    const rgb = toRgb(item.hex);
    return { ...item, rgb, ksRatios: mapChannels(rgb, toKsRatio) };
  });
}

function getWeightedMean(rows: Row[], totalParts: number, field: 'rgb' | 'ksRatios'): Rgb {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (const { candidate, parts } of rows) {
    const channels = candidate[field];
    red += channels[0] * parts;
    green += channels[1] * parts;
    blue += channels[2] * parts;
  }
  return [red / totalParts, green / totalParts, blue / totalParts];
}

function compareCosts(first: ScoredMix, second: ScoredMix): number {
  return first.cost - second.cost;
}

/**
 * Scores each mix by the worse of two predictions, cheapest first. The Kubelka–Munk estimate tends
 * to be too dark and the sRGB average too light, so a mix that is near under both does not depend
 * on either being right. Leaves out the mixes whose average alone keeps them out of the beam.
 */
function rankMixes(mixes: Row[][], totalParts: number, getDistance: DistanceFunction): ScoredMix[] {
  const getCost = (rows: Row[], rgb: Rgb) =>
    getDistance(rgb) + INGREDIENT_COST * rows.length + PART_COST * totalParts;
  const mixesByAverage = mixes
    .map(rows => ({ rows, cost: getCost(rows, getWeightedMean(rows, totalParts, 'rgb')) }))
    .sort(compareCosts);

  const rankedMixes: ScoredMix[] = [];
  for (const { rows, cost } of mixesByAverage) {
    if (cost >= (rankedMixes[BEAM_WIDTH - 1]?.cost ?? Infinity)) {
      break;
    }
    const ksRatios = getWeightedMean(rows, totalParts, 'ksRatios');
    const estimate = mapChannels(ksRatios, ksRatio => Math.round(fromKsRatio(ksRatio)));
    rankedMixes.push({ rows, cost: Math.max(cost, getCost(rows, estimate)) });
    rankedMixes.sort(compareCosts);
  }
  return rankedMixes;
}

function hasCandidate(rows: Row[], candidate: Candidate): boolean {
  return rows.some(row => row.candidate === candidate);
}

/** Every mix that has one more part than `rows`. */
function listExtensions(rows: Row[], candidates: Candidate[]): Row[][] {
  const unusedCandidates =
    rows.length < MAX_INGREDIENT_COUNT
      ? candidates.filter(candidate => !hasCandidate(rows, candidate))
      : [];
  return [
    ...rows.map(({ candidate, parts }) =>
      rows.map(row => (row.candidate === candidate ? { candidate, parts: parts + 1 } : row)),
    ),
    ...unusedCandidates.map(candidate => [...rows, { candidate, parts: 1 }]),
  ];
}

function getMixKey(rows: Row[]): string {
  return rows
    .map(row => `${row.candidate.hex}:${row.parts}`)
    .sort()
    .join();
}

/** A beam search that adds one part at a time. Returns the mixes of every size, best first. */
function searchMixes(candidates: Candidate[], getDistance: DistanceFunction): Row[][] {
  const triedMixes: ScoredMix[] = [];
  let beam: Row[][] = [[]];
  for (let totalParts = 1; totalParts <= MAX_TOTAL_PARTS; totalParts += 1) {
    const extensions = beam.flatMap(rows => listExtensions(rows, candidates));
    const mixes = rankMixes(uniqueBy(extensions, getMixKey), totalParts, getDistance);
    triedMixes.push(...mixes);
    beam = mixes.slice(0, BEAM_WIDTH).map(mix => mix.rows);
  }
  return triedMixes.sort(compareCosts).map(mix => mix.rows);
}

/** Whether `rows` only changes the ratio of `betterRows`, adds a bottle, or swaps one of three. */
function isVariation(rows: Row[], betterRows: Row[]): boolean {
  const sharedCount = rows.filter(row => hasCandidate(betterRows, row.candidate)).length;
  return rows.length >= betterRows.length && sharedCount >= Math.min(2, betterRows.length);
}

function selectDistinctMixes(rankedMixes: Row[][]): Row[][] {
  const selectedMixes: Row[][] = [];
  for (const rows of rankedMixes) {
    if (!selectedMixes.some(betterRows => isVariation(rows, betterRows))) {
      selectedMixes.push(rows);
    }
    if (selectedMixes.length === MAX_MIX_COUNT) {
      break;
    }
  }
  return selectedMixes;
}

/** A few different recipes for `target`, best first, however far they are from it. */
export function findMixes(target: string, bottles: readonly BottleColor[]): FoundMix[] {
  const targetHex = parseHex(target);
  if (targetHex === null) {
    return [];
  }
  const candidates = selectCandidates(targetHex, bottles);
  const rankedMixes = searchMixes(candidates, createDistanceFunction(targetHex));
  return selectDistinctMixes(rankedMixes).flatMap(rows => {
    const divisor = rows.map(row => row.parts).reduce(getGreatestCommonDivisor);
    const inputs = rows
      .map(({ candidate, parts }) => ({ ...candidate, parts: parts / divisor }))
      .sort((first, second) => second.parts - first.parts);
    const hex = predictMix(inputs);
    const ingredients = inputs.map(({ id, parts }) => ({ id, parts }));
    return hex === null ? [] : [{ hex, ingredients }];
  });
}
