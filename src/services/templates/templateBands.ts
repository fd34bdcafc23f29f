import { sort } from 'd3-array';
import { getAmateurBands, getDataBands, type Band, type IaruRegion } from '../rf/bands';
import type { Template } from './template';

/** The bands for which a template's antenna is a practical size, in order of frequency. */
export function listTemplateBands({ bandRangeMHz }: Template, region: IaruRegion): Band[] {
  const [minimumMHz, maximumMHz] = bandRangeMHz;
  const bands = [...getAmateurBands(region), ...getDataBands(region)].filter(
    ({ designMHz }) => minimumMHz <= designMHz && designMHz <= maximumMHz,
  );
  return sort(bands, band => band.designMHz);
}
