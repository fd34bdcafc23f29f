import { getBandEdgesMHz } from './bandEdges';

test('the edges are those of the band in the IARU region', () => {
  expect([getBandEdgesMHz(145.5, 1), getBandEdgesMHz(145.5, 2)]).toEqual([
    [144, 146],
    [144, 148],
  ]);
});

test('an edge of a wide band is at most 2% away', () => {
  expect(getBandEdgesMHz(28.5, 1)).toEqual([28, expect.closeTo(29.07)]);
});

test('outside the bands the edges are 1% away', () => {
  expect(getBandEdgesMHz(100, 1)).toEqual([99, 101]);
});
