import { compareNames } from '../../domain/names';

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
