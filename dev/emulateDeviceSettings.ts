import type { ElementType, ReactElement } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import jsxDevRuntime from 'react/jsx-dev-runtime';
import jsxRuntime from 'react/jsx-runtime';

type JsxFunction = (type: ElementType, props: TextProps, ...rest: never[]) => ReactElement;

/** Scales as a phone does, up to the element's maxFontSizeMultiplier. */
function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = {
    fontSize: fontSize && fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  function wrapJsxFunction(createElement: JsxFunction): JsxFunction {
    return (type, props, ...rest) => {
      const isText = type === Text || type === TextInput;
      return createElement(type, isText ? scaleTextProps(props, fontScale) : props, ...rest);
    };
  }
  const { jsx, jsxs } = jsxRuntime;
  Object.assign(jsxRuntime, { jsx: wrapJsxFunction(jsx), jsxs: wrapJsxFunction(jsxs) });
  Object.assign(jsxDevRuntime, { jsxDEV: wrapJsxFunction(jsxDevRuntime.jsxDEV) });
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
