import Complex from 'complex.js';
import { range, sum } from 'd3-array';
import { buildSource } from '../../../../test/support/editorModels';
import {
  buildIdealModel,
  changeEnvironment,
  ignoreProgress,
  importReferenceModel,
  solveOnce,
} from '../../../../test/support/solverModels';
import { computeRadiatedPowerW } from './radiatedPower';

test('the series of a long wire matches the direct sum over its halves within 0.02% of the peak field', () => {
  const options = { solverMethod: 'pointMatching', sources: [buildSource(0, 10)] };
  const { mesh, currents, farField } = solveOnce(
    buildIdealModel([[0, 0, 0, 2.7, 0, 0, { segments: 60 }]], options),
  );
  function sumField(azimuthRad) {
    const terms = Array.from(currents.re, (re, half) => {
      const { x, lengthM } = mesh.segments[Math.floor(half / 2)];
      const phaseRad =
        2 * Math.PI * (x + ((half % 2) - 0.5) * (lengthM / 2)) * Math.cos(azimuthRad);
      return new Complex(re, currents.im[half]).mul(
        new Complex({ abs: lengthM / 2, arg: phaseRad }),
      );
    });
    return terms.reduce((total, term) => total.add(term)).abs() * Math.abs(Math.sin(azimuthRad));
  }
  const azimuthsDeg = range(0, 360, 7);
  const expectedFields = azimuthsDeg.map(azimuthDeg => sumField((azimuthDeg * Math.PI) / 180));
  const errors = azimuthsDeg.map((azimuthDeg, index) =>
    Math.abs(
      Math.sqrt(farField.computeEirpW(0, azimuthDeg) / farField.eirpScale) - expectedFields[index],
    ),
  );
  expect(Math.max(...errors)).toBeLessThan(2e-4 * Math.max(...expectedFields));
});

test.each([3, 30])(
  'the sky power of a J-pole %d m high matches a dense sum within 1%%',
  groundHeightM => {
    const { farField } = solveOnce(
      changeEnvironment(importReferenceModel('j-pole-2m'), { groundType: 'real', groundHeightM }),
    );
    // Equal steps in sin(elevation) have equal solid angles.
    const eirpsW = range(0.0005, 1, 0.001).flatMap(sine =>
      range(0, 360, 30).map(azimuthDeg =>
        farField.computeEirpW((Math.asin(sine) * 180) / Math.PI, azimuthDeg),
      ),
    );
    const expectedW = sum(eirpsW) / eirpsW.length / 2;
    expect(Math.abs(computeRadiatedPowerW(farField, ignoreProgress) / expectedW - 1)).toBeLessThan(
      0.01,
    );
  },
);
