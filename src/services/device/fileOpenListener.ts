import { Linking } from 'react-native';
import type { FileOpenListener, PickedFile } from '../appServices';
import { isDocumentUri } from './fileUris';
import { openDocument } from './openDocument';

/** "Open with" arrives as a link: a content URI on Android, the file URI of a copy on iOS. */
export function createFileOpenListener(): FileOpenListener {
  let subscriber: ((file: PickedFile) => void) | null = null;
  let hasReadInitialUrl = false;

  async function handleUrl(url: string | null | undefined): Promise<void> {
    if (!url || !isDocumentUri(url)) return;
    const file = await openDocument({ uri: url, name: null, size: null });
    subscriber?.(file);
  }

  return {
    subscribeToFiles(onFileOpen) {
      subscriber = onFileOpen;
      if (!hasReadInitialUrl) void Linking.getInitialURL().then(handleUrl);
      hasReadInitialUrl = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => {
        subscriber = null;
        subscription.remove();
      };
    },
  };
}
