import type { Note } from '../../components/layout/NoteSection';

// The figures are those of docs/accuracy.md, with which accuracyNotes.test.ts compares them.

export const HEADLINE_FIGURES = [
  { label: 'Impedance, typically', value: { number: '±1', unit: 'Ω in 50' } },
  { label: 'Gain, worst seen', value: { number: '±0.05', unit: 'dB' } },
];

export const HEADLINE_CAPTION =
  'Against NEC-2 and MININEC, on 26 reference antennas. These compare calculations, not built antennas.';

export const METHOD_NOTES: Note[] = [
  {
    title: 'Most accurate (the default)',
    text: 'On those 26 antennas, the reflection coefficient differs by 0.010 typically and by 0.052 at worst, for a J-pole. Efficiency is within 0.6 points, and the elevation of the main lobe within 1°. With automatic segments, resistance reads about 2% low.',
  },
  {
    title: 'MMANA-compatible',
    text: 'Its reflection coefficient is within 0.05 of MMANA-GAL’s for 87 of 89 files. Like MMANA, it leaves the soil out of the impedance, which is then wrong for an antenna lower than about 0.2\u00a0λ.',
  },
];

export const APPROXIMATION_NOTES: Note[] = [
  {
    title: 'Surroundings',
    text: 'Only the wires that you enter exist. A mast, boom, feed line, gutter or tree nearby moves the real resonance and pattern.',
  },
  {
    title: 'Ground',
    text: 'It is flat and the same everywhere. A wire that touches it has a perfect earth, so add a resistor at its base for the earth loss. Nothing can be buried, and a low earthed wire such as a Beverage reads too high in gain.',
  },
  {
    title: 'Thick wires',
    text: 'A segment should be at least 4 times as long as its radius. The editor warns you when one is not.',
  },
  {
    title: 'Sheet metal',
    text: 'A can or a plate becomes a grid of wires, so its results are approximate.',
  },
  {
    title: 'Narrow-band antennas',
    text: 'Magnetic loops and antennas with coils or traps tune so sharply that they need adjusting once built.',
  },
  {
    title: 'Deep nulls',
    text: 'A front/back ratio above 22\u00a0dB changes a lot with very small changes of size.',
  },
];

export const CUTTING_NOTES: Note[] = [
  {
    title: 'Enter what you will build',
    text: 'Height, wire diameter and insulation all change the right length.',
  },
  {
    title: 'Cut long, measure, then trim',
    text: 'Leave some spare wire at each end, since it is easier to remove than to add. Measure the antenna in place, enter the result in the Sweep tab, and Wirelobe works out how much to remove.',
  },
];
