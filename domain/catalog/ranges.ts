/** The `miniature-paints` sets whose names differ from the range on the label. */
const RANGES_BY_SET: Record<string, string> = {
  // Army Painter
  "D&D Nolzur's Marvelous Pigments Primer": "D&D Nolzur's Marvelous Pigments",
  "D&D Nolzur's Marvelous Pigments Wash": "D&D Nolzur's Marvelous Pigments",
  'Metallic Colours Paint Set': 'Warpaints Metallics',
  'Skin Tones Paint Set': 'Skin Tones',
  'Skin Tones Paint Set - Washes': 'Skin Tones',
  'Warpaints Tone': 'Quickshade Washes',
  'Warpaints Wash': 'Warpaints',
  // Citadel's "Foundation" sets hold all its paints from before 2012.
  Foundation: 'Classic',
  'Foundation Primer': 'Classic',
  'Foundation Wash': 'Classic',
  // Coat d'Arms
  'Fantasy Range - Ink Wash': 'Ink Wash',
  // Green Stuff World
  'Candy Ink Metallic': 'Candy Ink',
  'Fluor Metallic': 'Fluor',
  'Gloss Surface': 'Gloss Surface Primer',
  'Matt Surface': 'Matt Surface Primer',
  // P3
  'Privateer Press Formula P3': 'Formula P3',
  'Privateer Press Formula P3 Wash': 'Formula P3',
  // Pro Acryl is listed under both its former and its current maker.
  'Monument Pro Acryl': 'Standard',
  'Monument Pro Acryl Transparent': 'Standard',
  'Monument Pro Acrylic Paints': 'Standard',
  'Monument Pro Acrylic Primer': 'Primer',
  // Reaper
  'Master Series Paints Bones': 'MSP Bones',
  'Master Series Paints Core Colors': 'MSP Core Colors',
  'Master Series Paints Core Colors Primer': 'MSP Core Colors',
  'Master Series Paints Core Colors Wash': 'MSP Core Colors',
  'Master Series Paints Pathfinder': 'MSP Pathfinder',
  // Vallejo
  'Arte Deco Colores Fluoresecents': 'Arte Deco Fluorescent',
  'Hobby Paint': 'Hobby Paint Spray',
  // Warcolours
  'Inks for Shading and Glazing': 'Inks',
  'Paints for undercoating': 'Undercoat',
  // Brands with one range
  'Foundry Paint System': 'Paint System',
  'Italeri Acrylic Paint': 'Acrylic',
  'Kimera Kolors Pure Pigments': 'Pure Pigments',
  'Liquitex Heavy Body Acrylix': 'Heavy Body',
};

const REDUNDANT_TEXT = /^(Humbrol|Tamiya) |™| -(?= )| +(range|set|paints?)™?$/gi;

/** "Speedpaint Set" becomes "Speedpaint". */
export function getRangeName(set: string): string {
  return RANGES_BY_SET[set] ?? set.replace(REDUNDANT_TEXT, '');
}
