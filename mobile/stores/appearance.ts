import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AccentName, Scheme } from '@/theme/palette';

export interface Appearance {
  mode: Scheme | 'system';
  accent: AccentName;
}

export const useAppearance = create<Appearance>()(
  persist((): Appearance => ({ mode: 'system', accent: 'orange' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseAppearance(choice: Partial<Appearance>): void {
  useAppearance.setState(choice);
}
