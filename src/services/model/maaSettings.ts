export const TEXT_ENCODINGS = [
  'utf-8',
  'utf-16le',
  'windows-1251',
  'shift_jis',
  'windows-1252',
] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** MMANA's automatic segmentation. */
export interface MmanaSegmentation {
  /** DM1: the shortest segment is λ / finestDivisor. */
  finestDivisor: number;
  /** DM2: the longest segment is λ / coarsestDivisor. */
  coarsestDivisor: number;
  /** SC: length ratio of adjacent segments in a taper. */
  growthFactor: number;
  /** EC: number of shortest segments at a tapered end. */
  endSegmentCount: number;
}

/** Values of an imported file that only `pointMatching`, front/rear and export read. */
export interface MaaSettings {
  segmentation: MmanaSegmentation;
  rearAzimuthDeg: number;
  rearElevationDeg: number;
  refReactanceOhm: number;
  autoVoltage: boolean;
  /** The file's material index, which can denote a user-defined MMANA-GAL material. */
  materialIndex: number;
  /** The file's title when it is too long to be the project's name; otherwise empty. */
  title: string;
  encoding: TextEncoding;
  /** Lines of the sections that the model ignores, written back on export. */
  unknownLines: string[];
}

export const DEFAULT_MAA_SETTINGS: MaaSettings = {
  segmentation: { finestDivisor: 400, coarsestDivisor: 40, growthFactor: 2, endSegmentCount: 1 },
  rearAzimuthDeg: 120,
  rearElevationDeg: 60,
  refReactanceOhm: 0,
  autoVoltage: false,
  materialIndex: 0,
  title: '',
  encoding: 'utf-8',
  unknownLines: [],
};
