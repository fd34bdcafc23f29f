import { FileTooLargeError } from './readFileBytes';

/** The user's text for a file that could not be opened. */
export interface FileErrorText {
  title: string;
  message: string;
}

const MAX_QUOTED_LENGTH = 24;

export function quoteToken(token: string): string {
  return token.length > MAX_QUOTED_LENGTH
    ? `“${token.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${token}”`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** For any failure that precedes parsing. */
export function getReadErrorText(error: unknown): FileErrorText {
  if (error instanceof FileTooLargeError) {
    return {
      title: 'This file is over 1 MB',
      message: 'Wirelobe opens files of up to 1 MB. Check that you chose the right one.',
    };
  }
  return {
    title: 'Could not read this file',
    message: 'It may have been moved, or not yet downloaded to this device.',
  };
}
