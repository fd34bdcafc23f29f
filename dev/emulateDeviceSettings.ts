// Applies the URL's `fontScale=2` and `insets=47,34`, which a browser has no setting for.
// Import this module before App, because styles copy TEXT_STYLES when they load.
import { Dimensions } from 'react-native';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../src/components/theme/typography';

function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  // The axis style is SVG text, which a phone does not scale.
  const variants = Object.keys(TEXT_STYLES).filter(variant => variant !== 'axis') as TextVariant[];
  for (const variant of variants) {
    const factor = Math.min(fontScale, getMaxFontScale(variant));
    TEXT_STYLES[variant].fontSize *= factor;
    TEXT_STYLES[variant].lineHeight *= factor;
  }
}

/** safe-area-context reads the insets from the padding of a hidden element. */
function emulateSafeAreaInsets([top, bottom]: number[]): void {
  const style = document.createElement('style');
  style.textContent = `[style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important }`;
  document.head.append(style);
}

const { fontScale, insets } = Object.fromEntries(new URLSearchParams(location.search));
if (fontScale) emulateFontScale(Number(fontScale));
if (insets) emulateSafeAreaInsets(insets.split(',').map(Number));
