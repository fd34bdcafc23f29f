import { join } from 'node:path';
import ts from 'typescript';
import { readAppConfig } from './checkUiWorklets';
import { findWorkletViolations } from './findWorkletViolations';

const HELPERS_SOURCE = `
  export function plainFunction(value: number) { return value; }
  export function workletFunction(value: number) { 'worklet'; return Math.abs(value); }
  export class Store { count = 0; }`;

const IMPORTS_SOURCE = `
  import { scaleLinear } from 'd3-scale';
  import { useCallback, useState } from 'react';
  import { usePanGesture } from 'react-native-gesture-handler';
  import { clamp, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
  import { plainFunction, Store, workletFunction } from './helpers';`;

const { options } = readAppConfig();
const diskHost = ts.createCompilerHost(options);
const libraryFiles = new Map();

/** Checks in-memory files against the installed libraries' declarations, which are parsed once. */
function checkSource(source, helpersSource = HELPERS_SOURCE) {
  const sourcesByPath = new Map([
    [join(__dirname, 'sample.tsx'), IMPORTS_SOURCE + source],
    [join(__dirname, 'helpers.ts'), helpersSource],
  ]);
  const program = ts.createProgram([...sourcesByPath.keys()], options, {
    ...diskHost,
    fileExists: path => sourcesByPath.has(path) || diskHost.fileExists(path),
    getSourceFile(path, version) {
      if (sourcesByPath.has(path))
        return ts.createSourceFile(path, sourcesByPath.get(path), version);
      if (!libraryFiles.has(path)) libraryFiles.set(path, diskHost.getSourceFile(path, version));
      return libraryFiles.get(path);
    },
  });
  return findWorkletViolations(program).map(({ code, node }) => `${code}: ${node.getText()}`);
}

describe('reports', () => {
  test('an animated prop that calls a function without the directive', () => {
    const source = `useAnimatedProps(() => ({ x: plainFunction(1) }));`;
    expect(checkSource(source)).toEqual(['notWorklet: plainFunction']);
  });

  test('a gesture callback that calls a state setter', () => {
    const source = `
      const [, setCount] = useState(0);
      usePanGesture({ onUpdate: () => setCount(1) });`;
    expect(checkSource(source)).toEqual(['notWorklet: setCount']);
  });

  test('a transitive call through a worklet in another file', () => {
    const helpersSource = `
      function plainFunction() { return 1; }
      export function workletFunction() { 'worklet'; return plainFunction(); }`;
    const source = `usePanGesture({ onUpdate() { workletFunction(); } });`;
    expect(checkSource(source, helpersSource)).toEqual(['notWorklet: plainFunction']);
  });

  test('a call in a local function that is passed by name', () => {
    const source = `
      function onUpdate() { plainFunction(1); }
      usePanGesture({ onUpdate });`;
    expect(checkSource(source)).toEqual(['notWorklet: plainFunction']);
  });

  test('a call in an animation completion callback', () => {
    const source = `withTiming(1, {}, () => { plainFunction(1); });`;
    expect(checkSource(source)).toEqual(['notWorklet: plainFunction']);
  });

  test('a function without the directive that is passed to Array.map', () => {
    const source = `useAnimatedProps(() => ({ points: [1].map(plainFunction) }));`;
    expect(checkSource(source)).toEqual(['notWorklet: plainFunction']);
  });

  test('a function that a library returned', () => {
    const source = `
      const scale = scaleLinear();
      useAnimatedProps(() => ({ x: scale(1) }));`;
    expect(checkSource(source)).toEqual(['notWorklet: scale']);
  });

  test('a memoized gesture callback without the directive', () => {
    const source = `
      const handleUpdate = useCallback(() => {}, []);
      usePanGesture({ onUpdate: handleUpdate });`;
    expect(checkSource(source)).toEqual(['notWorklet: handleUpdate']);
  });

  test('a called prop to which one parent passes a function without the directive', () => {
    const source = `
      function Shape({ getX }: { getX: (value: number) => number }) {
        useAnimatedProps(() => ({ x: getX(1) }));
        return null;
      }
      [<Shape getX={workletFunction} />, <Shape getX={plainFunction} />];`;
    expect(checkSource(source)).toEqual(['notWorklet: getX']);
  });

  test('a captured class instance', () => {
    const source = `
      const store = new Store();
      useAnimatedProps(() => ({ x: store.count }));`;
    expect(checkSource(source)).toEqual(['classInstance: store']);
  });

  test('a function that is created in a worklet and passed to scheduleOnRN', () => {
    const source = `usePanGesture({ onUpdate: () => scheduleOnRN(() => {}) });`;
    expect(checkSource(source)).toEqual(['localScheduledFunction: () => {}']);
  });
});

describe('accepts', () => {
  test('worklets, built-in functions and Reanimated functions', () => {
    const source = `
      const offset = useSharedValue(0);
      useAnimatedProps(() => ({ d: [clamp(offset.get(), 0, 1)].map(workletFunction).join() }));`;
    expect(checkSource(source)).toEqual([]);
  });

  test('the functions of a file with a file-level directive', () => {
    const helpersSource = `'worklet'; export function plainFunction() { return 1; }`;
    const source = `useAnimatedProps(() => ({ x: plainFunction() }));`;
    expect(checkSource(source, helpersSource)).toEqual([]);
  });

  test('a called prop to which every parent passes a worklet', () => {
    const source = `
      function Shape({ getX }: { getX: (value: number) => number }) {
        useAnimatedProps(() => ({ x: getX(1) }));
        return null;
      }
      <Shape getX={useCallback((value: number) => { 'worklet'; return value; }, [])} />;`;
    expect(checkSource(source)).toEqual([]);
  });

  test('an ordinary function that is called through scheduleOnRN', () => {
    const source = `usePanGesture({ onUpdate: () => scheduleOnRN(plainFunction, 1) });`;
    expect(checkSource(source)).toEqual([]);
  });

  test('any call in a gesture with runOnJS', () => {
    const source = `usePanGesture({ runOnJS: true, onUpdate: () => { plainFunction(1); } });`;
    expect(checkSource(source)).toEqual([]);
  });
});
