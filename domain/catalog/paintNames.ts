import type { PaintColor } from 'miniature-paints';

/**
 * Different products that share a brand, range and name, by set, name and hex. Any other repeated
 * entry is one product listed twice.
 */
const QUALIFIERS: Record<string, string> = {
  'Aircraft Spray/Dark green/#113915': 'darker',
  'Aircraft Spray/Dark green/#2E4814': 'lighter',
  'Aircraft Spray/Light gray/#A3AA96': 'darker',
  'Aircraft Spray/Light gray/#CCD4BC': 'lighter',
  'Game Color/Scarlet Red/#9C122C': 'darker',
  'Game Color/Scarlet Red/#E40059': 'lighter',
  'Mecha Color/Grey/#8A97A0': 'darker',
  'Mecha Color/Grey/#C5C6C8': 'lighter',
  'Model Color/Dark Blue Grey/#48544A': 'darker',
  'Model Color/Dark Blue Grey/#6D8589': 'lighter',
  'Model Color/Green Grey/#75756B': 'darker',
  'Model Color/Green Grey/#B4B7AC': 'lighter',
  'Model Color/Yellow Green/#766D42': 'darker',
  'Model Color/Yellow Green/#CAD435': 'lighter',
  'Naval/Wooden Deck/#AD9557': 'darker',
  'Naval/Wooden Deck/#D4B78B': 'lighter',
};

/** The entry's name with tidy spacing, qualified if it is shared: "Green Grey (lighter)". */
export function getDistinctName({ set, name, hex }: PaintColor): string {
  // The same paints are listed again under their current maker, with this prefix.
  if (set === 'Monument Pro Acryl Transparent') {
    return `Transparent ${name}`;
  }
  const qualifier = QUALIFIERS[`${set}/${name}/${hex}`];
  return qualifier ? `${name} (${qualifier})` : name.replace(/ {2,}/g, ' ').trim();
}
