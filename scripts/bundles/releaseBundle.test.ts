import { checkModuleResolution, checkSourcePaths } from './releaseBundle';

test.each([
  'dev/services/browserFiles.ts',
  'test/fakes/inProcessSolver.ts',
  'scripts/analyze.ts',
  'src/services/rf/swr.test.ts',
])('a bundle that contains %s is refused', path => {
  expect(() => checkSourcePaths({ sourcePaths: ['index.js', path] })).toThrow(path);
});

test('a bundle of app and library sources is accepted', () => {
  const sourcePaths = ['index.js', 'app.json', 'src/App.tsx', 'node_modules/react/index.js'];
  expect(() => checkSourcePaths({ sourcePaths })).not.toThrow();
});

test('a JSON file with the name of a TypeScript module is refused', () => {
  expect(() => checkModuleResolution({ sourcePaths: ['src/App.json'] })).toThrow('src/App.json');
});
