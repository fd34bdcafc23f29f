import type { Note } from '../../components/layout/NoteSection';

export const APPROXIMATION_NOTES: Note[] = [
  {
    title: 'Surroundings',
    text: 'Only the wires that you enter exist. A mast, boom, feed line, gutter or tree nearby moves the real resonance and pattern.',
  },
  {
    title: 'Ground',
    text: 'It is flat and the same everywhere. A wire that touches it has a perfect earth, so add a resistor at its base for the earth loss. Buried radials cannot be modelled.',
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
    title: 'Coils and traps',
    text: 'They act at a single point. A coil that is long for its antenna behaves a little differently.',
  },
];

export const CUTTING_NOTES: Note[] = [
  {
    title: 'Enter what you will build',
    text: 'Height, wire diameter and insulation all change the right length.',
  },
  {
    title: 'Cut long, measure, then trim',
    text: 'Leave wire elements 2 to 3% long. Measure the antenna in place, enter the result in the Sweep tab, and Wirelobe works out how much to remove.',
  },
];
