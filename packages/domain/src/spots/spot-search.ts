import { getDistanceM, type GeoLocation } from '../geo';

type Named = { name: string };

/** Numbers are padded to this width, so that "Pier 9" sorts before "Pier 10". */
const SORTED_DIGIT_COUNT = 10;

/** Removes the differences of letter case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Computes each key once, because a comparison runs about 13 times per item at 10,000 items. */
function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string | number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function sortSpotsByName<Spot extends Named>(spots: readonly Spot[]): Spot[] {
  return sortByKey(spots, ({ name }) =>
    foldText(name).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0')),
  );
}

export function sortSpotsByDistance<Spot extends GeoLocation>(
  spots: readonly Spot[],
  origin: GeoLocation,
): Spot[] {
  return sortByKey(spots, (spot) => getDistanceM(origin, spot));
}

/** Returns the spots whose name contains every word of `queryText`. */
export function filterSpotsByName<Spot extends Named>(
  spots: readonly Spot[],
  queryText: string,
): readonly Spot[] {
  const terms = foldText(queryText).match(/\S+/g);
  if (!terms) return spots;
  return spots.filter(({ name }) => {
    const foldedName = foldText(name);
    return terms.every((term) => foldedName.includes(term));
  });
}
