const names = new Intl.Collator(undefined, { numeric: true });

export function sortByName<Person extends { displayName: string }>(people: Person[]): Person[] {
  return people.toSorted((a, b) => names.compare(a.displayName, b.displayName));
}
