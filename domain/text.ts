import pluralize from 'pluralize';

const NON_ASCII = /[^ -~]/;

/** Removes differences of case, Latin accents, apostrophe style and spacing. */
export function foldText(text: string): string {
  // On Android every `normalize` call crosses into Java, so ASCII text skips it.
  const unaccented = NON_ASCII.test(text)
    ? text
        .replace(/[‘’ʼ´]/g, "'")
        .replace(/[ßẞ]/g, 'ss')
        .normalize('NFKD')
        .replace(/([a-z])[\u0300-\u036f]+/gi, '$1')
    : text;
  return unaccented.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** "1 layer", "3 layers". */
export function formatCount(count: number, noun: string): string {
  return pluralize(noun, count, true);
}

/** Joins the non-empty details with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The label of an enum value: "in_progress" becomes "In progress". */
export function formatEnumLabel(value: string): string {
  return capitalizeText(value.replaceAll('_', ' '));
}

/** Keeps the items whose name contains every word of `query`. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const words = foldText(query).split(' ').filter(Boolean);
  return items.filter(item => words.every(word => foldText(item.name).includes(word)));
}
