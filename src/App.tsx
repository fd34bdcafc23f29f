import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeypadHost } from './components/fields/KeypadHost';
import { SheetHost } from './components/sheets/SheetHost';
import { ColorSchemeContext } from './components/theme/theme';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';

export function App(_props: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
            <NavigationContainer>
              <KeypadHost>
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
              </KeypadHost>
            </NavigationContainer>
          </ColorSchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
