import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useAppearance } from '@/stores/appearance';
import { PaletteContext } from '@/theme';
import { paperTheme } from '@/theme/libraries';
import { paletteFor } from '@/theme/palette';

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const { mode, accent } = useAppearance();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = paletteFor(mode === 'system' ? system : mode, accent);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette.page]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={paperTheme(palette)}>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaletteContext>
  );
}
