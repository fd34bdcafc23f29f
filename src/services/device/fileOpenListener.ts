import { Linking } from 'react-native';
import type { PickedFile } from '../appServices';
import { isDocumentUri } from './fileUris';
import { openDocument } from './openDocument';

/** "Open with" arrives as a link: a content URI on Android, the file URI of a copy on iOS. */
export function subscribeToFiles(onFileOpen: (file: PickedFile) => void): () => void {
  let isSubscribed = true;

  async function handleUrl(url: string | null | undefined): Promise<void> {
    if (!url || !isDocumentUri(url)) return;
    const file = await openDocument({ uri: url, name: null, size: null });
    if (isSubscribed) onFileOpen(file);
  }

  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
