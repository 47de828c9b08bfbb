import type { CompanySite } from '@lanyard/core/api/sites';
import { sayCount } from '@lanyard/core/rules/wording';

export function sayAudience({ everyone, assigned }: CompanySite): string {
  if (everyone) return 'Everyone';
  return assigned ? sayCount(assigned, 'person', 'people') : 'Nobody assigned';
}
