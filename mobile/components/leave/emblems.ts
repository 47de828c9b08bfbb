import type { Emblem } from '@/components/common/Well';

export const HOLIDAY_EMBLEM: Emblem = { icon: 'sunny', hue: 'amber' };
