import { splitWords } from '../search/searchTerms';

/** Each catalog brand under its common name, with its aliases. */
const ALIASES_BY_BRAND: Record<string, string[]> = {
  Citadel: ['Citadel Colour', 'Citadel Color', 'Citadel Classic', 'Games Workshop', 'GW'],
  Vallejo: ['Acrylicos Vallejo'],
  'Army Painter': ['The Army Painter', 'TAP'],
  'AK Interactive': ['AK'],
  'Pro Acryl': ['Monument', 'Monument Hobbies', 'Creature', 'Creature Caster'],
  Reaper: ['Reaper Miniatures', 'Reaper MSP'],
  Scale75: ['S75'],
  P3: ['Formula P3', 'Privateer Press'],
  'Ammo by Mig': ['Ammo', 'Mig', 'Ammo Mig', 'Ammo by Mig Jimenez'],
  'Apple Barrel': [],
  Arteza: [],
  "Coat d'Arms": ['Coat D Armes'],
  FolkArt: [],
  Foundry: ['Wargames Foundry'],
  Golden: ['Golden Artist Colors'],
  'Green Stuff World': ['GSW'],
  Humbrol: [],
  Italeri: [],
  Kimera: ['Kimera Kolors'],
  Liquitex: [],
  Revell: [],
  Tamiya: [],
  Warcolours: [],
};

/** The brands most used on miniatures come first, and the rest alphabetically. */
export const CATALOG_BRANDS = Object.keys(ALIASES_BY_BRAND);

function getAliasKey(alias: string): string {
  return splitWords(alias).join('');
}

const BRANDS_BY_ALIAS_KEY = new Map(
  Object.entries(ALIASES_BY_BRAND).flatMap(([brand, aliases]) =>
    [brand, ...aliases].map(alias => [getAliasKey(alias), brand]),
  ),
);

/** "The Army Painter" becomes "Army Painter". An unknown brand is returned unchanged. */
export function normalizeBrandName(brand: string): string {
  return BRANDS_BY_ALIAS_KEY.get(getAliasKey(brand)) ?? brand;
}

export function isCatalogBrand(text: string): boolean {
  return BRANDS_BY_ALIAS_KEY.has(getAliasKey(text));
}

/** Every name of a catalog brand, given any one of them. Empty for an unknown brand. */
export function listBrandAliases(brand: string): string[] {
  const catalogBrand = BRANDS_BY_ALIAS_KEY.get(getAliasKey(brand));
  return catalogBrand ? [catalogBrand, ...(ALIASES_BY_BRAND[catalogBrand] ?? [])] : [];
}
