/** Only what was edited is sent, so that saving undoes nothing that someone else changed meanwhile. */
export function editsTo<Fields extends object>(
  before: Partial<NoInfer<Fields>>,
  after: Fields,
): Partial<Fields> {
  const edited = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Fields]),
  );
  return Object.fromEntries(edited) as Partial<Fields>;
}
