import { formatCount } from '../../domain/text';

/** Lists the non-zero counts, then `lastItem`, for the confirmation of a deletion. */
export function describeDeletion(countsByNoun: Record<string, number>, lastItem: string): string {
  const counts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const items = counts.length > 0 ? `${counts.join(', ')} and ${lastItem}` : lastItem;
  return `This also deletes ${items}. Your schemes and paints stay. It can’t be undone.`;
}
