import { drawLength } from './dimensions';
import { layoutDrawing } from './layoutDrawing';
import { createRectangle } from './outlines';

const { outline, top } = createRectangle([0, 0], [4, 1]);

test('a longer dimension line lies outside a shorter one that it overlaps', () => {
  const dimensions = [
    drawLength('Width', 4, 'top', top),
    drawLength('Half', 2, 'top', [
      [0, 1],
      [2, 1],
    ]),
  ];
  const { labels } = layoutDrawing({ wires: [outline], sources: [], dimensions }, ['A', 'B'], {
    width: 300,
    height: 200,
  });
  const getLabelY = text => labels.find(label => label.text === text).center[1];
  expect(getLabelY('A')).toBeLessThan(getLabelY('B'));
});

test.each([
  { width: 300, expectedCount: 1 },
  { width: 80, expectedCount: 0 },
])(
  '$expectedCount captions fit inside a loop that is $width points wide',
  ({ width, expectedCount }) => {
    const captions = [{ text: 'Reflector', point: [2, 0], side: 'top' }];
    const layout = layoutDrawing({ wires: [outline], sources: [], dimensions: [], captions }, [], {
      width,
      height: 200,
    });
    expect(layout.captions).toHaveLength(expectedCount);
  },
);

test('a figure without extent is centred', () => {
  const drawing = {
    wires: [
      [
        [3, 3],
        [3, 3],
      ],
    ],
    sources: [[3, 3]],
    dimensions: [],
  };
  expect(layoutDrawing(drawing, [], { width: 300, height: 200 }).sources).toEqual([[150, 100]]);
});
