export const SCREEN_GUTTER = 20;
export const CONTROL_GAP = 8;
export const MIN_TOUCH_TARGET = 44;
/** On a tablet, a screen's column and its sheets stop growing at this width. */
export const MAX_CONTENT_WIDTH = 840;

export const HEIGHTS = { header: 52, button: 52, field: 48, chip: 36, wireRow: 52, projectRow: 96 };

export const RADII = { badge: 8, field: 12, thumbnail: 14, button: 16, chip: 18, panel: 24 };

export const DURATIONS_MS = {
  segment: 180,
  sheet: 260,
  camera: 320,
  result: 350,
  progressDelay: 300,
  reducedMotion: 100,
};
