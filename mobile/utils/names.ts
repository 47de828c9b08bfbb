const MOST_NAMED = 3;

/** North Yard, Quay, West Depot and 4 more */
export function sayNames(names: readonly string[]): string {
  const named = names.slice(0, MOST_NAMED).join(', ');
  return names.length > MOST_NAMED ? `${named} and ${names.length - MOST_NAMED} more` : named;
}
