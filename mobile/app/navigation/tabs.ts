import type { IconName } from '@/components/common/Icon';
import type { TabParams } from './screens';

export const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'Requests', icon: 'documents' },
  { name: 'Profile', icon: 'person' },
];
