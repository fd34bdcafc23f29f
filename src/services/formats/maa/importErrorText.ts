import { MAX_MMANA_RUN_COUNT, MAX_WIRE_COUNT } from '../../model/limits';
import { formatCount } from '../../units/formatCount';
import { capitalizeText, getReadErrorText, quoteToken, type FileErrorText } from '../fileErrorText';
import { MaaError, type ForeignFormat, type MaaFault } from './maaError';

const CORRECTION_ADVICE = 'Correct it in the file and try again.';

export const BACKUP_TEXT: FileErrorText = {
  title: 'This is a Wirelobe backup',
  message:
    'To bring its antennas back, open Settings, tap “Restore from a file” and choose it there.',
};

const FOREIGN_FORMAT_TEXTS: Record<ForeignFormat, FileErrorText> = {
  empty: { title: 'This file is empty', message: 'Download or copy the file again.' },
  binary: {
    title: 'This is not a text file',
    message:
      'It holds binary data. Unpack it if it is a ZIP archive, or save it again as plain text in the UTF-8 encoding.',
  },
  nec: {
    title: 'This is a NEC file',
    message: 'Wirelobe opens MMANA .maa files. Convert this NEC deck to .maa and try again.',
  },
  touchstone: {
    title: 'This is a measurement',
    message: 'It is a Touchstone .s1p file, which describes no wires.',
  },
  backup: BACKUP_TEXT,
  unknown: {
    title: 'This is not a .maa file',
    message: 'It has none of the sections of an MMANA antenna file.',
  },
};

function describeFieldCount(fault: Extract<MaaFault, { code: 'fieldCount' }>): string {
  const { rowLabel, fieldCount, expectedCount } = fault;
  const advice =
    fieldCount > expectedCount
      ? 'Decimals need a point, not a comma'
      : 'Values need a comma between them';
  return (
    `${capitalizeText(rowLabel)} has ${formatCount(fieldCount, 'value')} instead of ${expectedCount}. ` +
    `${advice}, and each section needs as many rows as its count says.`
  );
}

function describeFault(fault: MaaFault, lineNumber?: number): FileErrorText {
  const title = `Line ${lineNumber} could not be read`;
  switch (fault.code) {
    case 'foreignFormat':
      return FOREIGN_FORMAT_TEXTS[fault.format];
    case 'malformedNumber': {
      const problem = fault.token ? `${quoteToken(fault.token)}, which is not a number` : 'missing';
      return {
        title,
        message: `${capitalizeText(fault.fieldLabel)} is ${problem}. ${CORRECTION_ADVICE}`,
      };
    }
    case 'invalidValue':
      return {
        title,
        message: `${capitalizeText(fault.fieldLabel)} is ${quoteToken(fault.token)}. It must be ${fault.requirement}. ${CORRECTION_ADVICE}`,
      };
    case 'fieldCount':
      return { title, message: describeFieldCount(fault) };
    case 'truncated':
      return {
        title: 'This file is cut off',
        message: `It stops at line ${lineNumber}, before ${fault.rowLabel} is complete. Download or copy the file again.`,
      };
    case 'tooManyItems':
      return {
        title: `Too many ${fault.itemType}`,
        message: `This antenna has ${fault.count} ${fault.itemType} in all. Wirelobe opens up to ${MAX_WIRE_COUNT}.`,
      };
    case 'meshTooLarge':
      return {
        title: 'Too many segments',
        message: `The segmentation and taper rows of this file divide it into more than ${MAX_MMANA_RUN_COUNT} segments. Check them in MMANA.`,
      };
    case 'missingTaper':
      return {
        title,
        message: `The radius of ${fault.rowLabel} is ${quoteToken(fault.token)}, which means stepped tubing, but the file has no taper row for it.`,
      };
    case 'missingPulse':
      return {
        title,
        message: `${capitalizeText(fault.rowLabel)} is at ${quoteToken(fault.token)}, which is not a point on any conducting wire. ${CORRECTION_ADVICE}`,
      };
  }
}

export function getImportErrorText(error: unknown): FileErrorText {
  return error instanceof MaaError
    ? describeFault(error.fault, error.excerpt?.lineNumber)
    : getReadErrorText(error);
}
