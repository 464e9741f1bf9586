import { matchesSearch } from '@schemas/search';
import type { User } from '@schemas/user';

export function findColleagues(colleagues: User[], query: string): User[] {
  if (query.trim() === '') return colleagues;
  return colleagues.filter((user) => matchesSearch(`${user.displayName} ${user.extension}`, query));
}
