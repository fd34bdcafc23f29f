export type IaruRegion = 1 | 2 | 3;

export interface Band {
  name: string;
  startMHz: number;
  stopMHz: number;
  /** A customary design frequency inside the band. */
  designMHz: number;
}

type BandFrequencies = [startMHz: number, stopMHz: number, designMHz: number];

/** A region's entry overrides `frequencies`; null means that the region lacks the band. */
type BandDefinition = { name: string; frequencies: BandFrequencies } & Partial<
  Record<IaruRegion, BandFrequencies | null>
>;

/** National allocations can be narrower or wider than these regional ones. */
const AMATEUR_BANDS: BandDefinition[] = [
  { name: '2200 m', frequencies: [0.1357, 0.1378, 0.137] },
  { name: '630 m', frequencies: [0.472, 0.479, 0.475] },
  { name: '160 m', frequencies: [1.8, 2, 1.85], 1: [1.81, 2, 1.85] },
  { name: '80 m', frequencies: [3.5, 3.8, 3.65], 2: [3.5, 4, 3.75], 3: [3.5, 3.9, 3.65] },
  { name: '60 m', frequencies: [5.3515, 5.3665, 5.36] },
  { name: '40 m', frequencies: [7, 7.2, 7.1], 2: [7, 7.3, 7.15] },
  { name: '30 m', frequencies: [10.1, 10.15, 10.125] },
  { name: '20 m', frequencies: [14, 14.35, 14.2] },
  { name: '17 m', frequencies: [18.068, 18.168, 18.118] },
  { name: '15 m', frequencies: [21, 21.45, 21.2] },
  { name: '12 m', frequencies: [24.89, 24.99, 24.94] },
  { name: '10 m', frequencies: [28, 29.7, 28.5] },
  { name: '6 m', frequencies: [50, 54, 50.2], 1: [50, 52, 50.2] },
  { name: '4 m', frequencies: [70, 70.5, 70.2], 2: null, 3: null },
  { name: '2 m', frequencies: [144, 148, 146], 1: [144, 146, 145] },
  { name: '1.25 m', frequencies: [222, 225, 223.5], 1: null, 3: null },
  { name: '70 cm', frequencies: [430, 440, 435], 2: [420, 450, 435] },
  { name: '33 cm', frequencies: [902, 928, 915], 1: null, 3: null },
  { name: '23 cm', frequencies: [1240, 1300, 1296] },
  { name: '13 cm', frequencies: [2300, 2450, 2320] },
];

const DATA_BANDS: BandDefinition[] = [
  { name: 'LoRa', frequencies: [863, 870, 868], 2: [902, 928, 915], 3: [915, 928, 923] },
  { name: 'ADS-B', frequencies: [1089, 1091, 1090] },
  { name: 'Wi-Fi', frequencies: [2400, 2483.5, 2437] },
];

function resolveBands(definitions: BandDefinition[], region: IaruRegion): Band[] {
  return definitions.flatMap(definition => {
    if (definition[region] === null) return [];
    const [startMHz, stopMHz, designMHz] = definition[region] ?? definition.frequencies;
    return [{ name: definition.name, startMHz, stopMHz, designMHz }];
  });
}

export function getAmateurBands(region: IaruRegion): Band[] {
  return resolveBands(AMATEUR_BANDS, region);
}

/** LoRa, ADS-B and Wi-Fi. */
export function getDataBands(region: IaruRegion): Band[] {
  return resolveBands(DATA_BANDS, region);
}

/** The band that contains frequencyMHz. Where two do, the one with the nearer design frequency. */
export function findBand(frequencyMHz: number, region: IaruRegion): Band | undefined {
  const getOffsetMHz = (band: Band): number => Math.abs(band.designMHz - frequencyMHz);
  return [...getAmateurBands(region), ...getDataBands(region)]
    .filter(band => band.startMHz <= frequencyMHz && frequencyMHz <= band.stopMHz)
    .sort((first, second) => getOffsetMHz(first) - getOffsetMHz(second))[0];
}
