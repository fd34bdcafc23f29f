import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** react-native-web's Text and TextInput are forwardRef components. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Scales as a phone does, up to the element's maxFontSizeMultiplier. */
function scaleFontSize(component: TextComponent, fontScale: number): void {
  const { render } = component;
  component.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const factor = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const scaledStyle = {
      fontSize: fontSize && fontSize * factor,
      lineHeight: lineHeight && lineHeight * factor,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  for (const component of [Text, TextInput]) {
    scaleFontSize(component as unknown as TextComponent, fontScale);
  }
}

/** safe-area-context reads the insets from the padding of a hidden element. */
function emulateSafeAreaInsets([top, bottom]: number[]): void {
  const style = document.createElement('style');
  style.textContent = `[style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important }`;
  document.head.append(style);
}

/** Applies the URL's `fontScale=2` and `insets=47,34`, which a browser has no setting for. */
export function emulateDeviceSettings(): void {
  const { fontScale, insets } = Object.fromEntries(new URLSearchParams(location.search));
  if (fontScale) emulateFontScale(Number(fontScale));
  if (insets) emulateSafeAreaInsets(insets.split(',').map(Number));
}
