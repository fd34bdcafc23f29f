import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { KeypadHost } from '../components/fields/KeypadHost';
import { SheetHost } from '../components/sheets/SheetHost';
import { ColorSchemeContext, useColors } from '../components/theme/theme';

export type NavigationHostProps = Pick<
  ComponentProps<typeof NavigationContainer>,
  'ref' | 'initialState' | 'children'
>;

/** The navigation container, with the sheets and the keypad that every screen shares. */
export function NavigationHost({ children, ...containerProps }: NavigationHostProps): ReactElement {
  const isDark = useContext(ColorSchemeContext) === 'dark';
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
  return (
    <NavigationContainer
      {...containerProps}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={Keyboard.dismiss}
    >
      <KeypadHost>
        <SheetHost>{children}</SheetHost>
      </KeypadHost>
    </NavigationContainer>
  );
}
