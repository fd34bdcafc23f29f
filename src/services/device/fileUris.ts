const FILE_SCHEME = 'file://';

// The picker and the share sheet exchange percent-encoded URIs; blob-util takes plain paths.

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function isDocumentUri(url: string): boolean {
  return /^(file|content):\/\//.test(url);
}

/**
 * The file name at the end of a file or content URI, or null if it has none. Android document IDs
 * contain an encoded path, as in `primary%3ADownload%2Fyagi.maa`, or only a number.
 */
export function findFileName(uri: string): string | null {
  const [encodedPath] = uri.split(/[?#]/);
  try {
    return decodeURIComponent(encodedPath).match(/[^/:]+\.\w+$/)?.[0] ?? null;
  } catch {
    // Another app built the URI, and its percent-encoding is not valid UTF-8.
    return null;
  }
}
