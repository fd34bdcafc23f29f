import type { OutputFile } from '../../appServices';
import { roundToDigits } from '../../model/scalars';
import type { ImpedancePoint } from '../../model/types';
import { computeReflectionCoefficient } from '../../rf/swr';
import { createTextFile } from '../outputFile';
import { removeControlCharacters } from '../textLines';

/** Analyser software assumes 50 Ω. The impedance that the file describes is the same for any value. */
const REFERENCE_OHM = 50;
/** Resolves the resistance of a very small antenna, whose |Γ| is close to 1. */
const GAMMA_DECIMAL_COUNT = 12;

function formatPoint(point: ImpedancePoint): string {
  const gamma = computeReflectionCoefficient(point, REFERENCE_OHM);
  const frequencyHz = roundToDigits(point.frequencyMHz * 1e6);
  return `${frequencyHz} ${gamma.re.toFixed(GAMMA_DECIMAL_COUNT)} ${gamma.im.toFixed(GAMMA_DECIMAL_COUNT)}`;
}

/** A one-port Touchstone version 1 file, named after the project. */
export function exportTouchstone(projectName: string, points: ImpedancePoint[]): OutputFile {
  const lines = [
    `! ${removeControlCharacters(projectName)}`,
    '! Calculated by Wirelobe',
    `# Hz S RI R ${REFERENCE_OHM}`,
    ...points.map(formatPoint),
  ];
  return createTextFile(projectName, 's1p', `${lines.join('\r\n')}\r\n`);
}
