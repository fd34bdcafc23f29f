import type { Feed } from './template';

export const BALUN_FEED: Feed = { advice: 'Feed it with coax through a 1:1 balun.' };

/** A quarter wave of 75 Ω line transforms 75² ÷ 50 = 112.5 Ω to 50 Ω. */
export const QUARTER_WAVE_LINE_FEED: Feed = {
  refImpedanceOhm: 112.5,
  advice: 'Feed it through a quarter wave of 75 Ω coax, shortened by its velocity factor.',
};
