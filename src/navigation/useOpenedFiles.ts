import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useLatestRef } from '../components/layout/useLatestRef';
import { SheetHostContext } from '../components/sheets/SheetHost';
import type { RouteParams } from '../screens/routes';
import type { PickedFile } from '../services/appServices';
import { useStores } from '../services/stores/storesContext';

/** Shows each file of "Open with Wirelobe" on the Import screen. The root navigator calls it. */
export function useOpenedFiles(): void {
  const { services, importStore } = useStores();
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const { openSheets } = useContext(SheetHostContext);

  // A new subscription would report the file that launched the app again.
  const previewFileRef = useLatestRef((file: PickedFile) => {
    // A sheet is drawn above the navigator, so an open one would cover the Import screen.
    for (const sheet of openSheets) sheet.onClose();
    void importStore.previewFile(file);
    navigation.navigate('Import');
  });

  useEffect(
    () => services.fileOpenListener.subscribeToFiles(file => previewFileRef.current(file)),
    [services, previewFileRef],
  );
}
