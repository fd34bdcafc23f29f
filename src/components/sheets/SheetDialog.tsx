import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DURATIONS_MS } from '../theme/metrics';
import { SheetHostContext } from './SheetHost';

/**
 * The content of a sheet, which outlives its BottomSheet during the closing animation. It then
 * ignores touches, so that a double tap cannot run an action twice.
 */
export function SheetDialog({
  sheetId,
  style,
  ...viewProps
}: ViewProps & { sheetId: string }): ReactElement {
  const isOpen = useContext(SheetHostContext).openSheets.some(sheet => sheet.id === sheetId);
  const { forceClose } = useBottomSheet();

  // The library leaves a modal on screen when it unmounts before its opening animation starts.
  useEffect(() => {
    if (isOpen) return;
    const timerId = setInterval(() => forceClose(), DURATIONS_MS.sheet);
    return () => clearInterval(timerId);
  }, [isOpen, forceClose]);

  return <View role="dialog" {...viewProps} style={[style, !isOpen && styles.closing]} />;
}

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
