import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { clampValue } from '../../services/model/scalars';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from './fontScale';

/** In pt at font scale 1: the narrowest window that holds two buttons side by side. */
const MIN_WINDOW_WIDTH = 300;

/** For an area that cannot scroll. Its text grows only as far as the window has room for. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  const fittingScale = useWindowDimensions().width / MIN_WINDOW_WIDTH;
  return (
    <MaxFontScaleContext value={clampValue(fittingScale, 1, LIMITED_FONT_SCALE)}>
      {children}
    </MaxFontScaleContext>
  );
}
