import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme, View } from 'react-native';
import { createUnits, type UnitPreferences } from '../../services/units/quantities';
import { COLORS_BY_SCHEME, type ColorScheme } from './colors';
import { ColorSchemeContext } from './theme';
import { UnitsContext } from './units';

interface ThemeProviderProps extends UnitPreferences {
  theme: ColorScheme | 'system';
  children: ReactNode;
}

/** Applies the user's theme and units to everything below it, the status bar included. */
export function ThemeProvider({
  theme,
  lengthUnit,
  gainUnit,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const units = useMemo(() => createUnits({ lengthUnit, gainUnit }), [lengthUnit, gainUnit]);

  // Themes the file picker, the share sheet and Android's navigation bar. Not every renderer has it.
  useEffect(() => {
    Appearance.setColorScheme?.(theme === 'system' ? 'auto' : theme);
  }, [theme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <UnitsContext value={units}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <View style={{ flex: 1, backgroundColor: COLORS_BY_SCHEME[colorScheme].background }}>
          {children}
        </View>
      </UnitsContext>
    </ColorSchemeContext>
  );
}
