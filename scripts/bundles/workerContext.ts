import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import type { ReleaseBundle } from './releaseBundle';

const WORKER_RUNTIME_KIND = 3;
const WORKLETS_MODULE_ID = -2;

type MetroRequire = (moduleId: number) => Record<string, unknown>;
type ModuleFactory = (global: unknown, require: MetroRequire, ...parameters: unknown[]) => void;
type MetroDefine = (factory: ModuleFactory, moduleId: number, dependencyIds: number[]) => void;

export interface WorkerContext {
  /** Loads the first module whose source path starts with pathPrefix. */
  requireModule(pathPrefix: string): Record<string, unknown>;
  /** The modules that have called require() after their initialization. */
  getInlineRequirePaths(): string[];
}

function observeInlineRequires(factory: ModuleFactory, onInlineRequire: () => void): ModuleFactory {
  return (global, requireModule, ...parameters) => {
    let isInitialized = false;
    function requireDependency(moduleId: number): Record<string, unknown> {
      if (isInitialized) onInlineRequire();
      return requireModule(moduleId);
    }
    factory(global, requireDependency, ...parameters);
    isInitialized = true;
  };
}

/**
 * Loads a release bundle into an empty node:vm context as Worklets' ScriptLoader.h loads it into a
 * worker runtime: the app's entry point and React Native's setup do not run.
 */
export function loadWorkerContext({ path, sourcePaths }: ReleaseBundle): WorkerContext {
  const moduleIds: number[] = [];
  const inlineRequireIds = new Set<number>();
  let defineModule: MetroDefine;
  let requireModule: MetroRequire;
  let isLoaded = false;

  const context = createContext({
    __RUNTIME_KIND: WORKER_RUNTIME_KIND,
    __serializer: structuredClone,
    __workletsModuleProxy: {
      scheduleOnRN: (callback: (...values: unknown[]) => void, values: []) => callback(...values),
    },
    // The bundle assigns Metro's define function to __d, and its require function to __r.
    set __d(value: MetroDefine) {
      defineModule = value;
    },
    get __d() {
      return (factory, moduleId, dependencyIds) => {
        moduleIds.push(moduleId);
        const recordModule = (): unknown => inlineRequireIds.add(moduleId);
        defineModule(observeInlineRequires(factory, recordModule), moduleId, dependencyIds);
      };
    },
    set __r(value: MetroRequire) {
      requireModule = value;
    },
    get __r() {
      return isLoaded ? requireModule : () => ({});
    },
  });
  runInContext(readFileSync(path, 'utf8'), context, { filename: path });
  isLoaded = true;
  context.__r(WORKLETS_MODULE_ID);

  const modulePaths = sourcePaths.slice(-moduleIds.length);
  return {
    requireModule(pathPrefix) {
      const index = modulePaths.findIndex(modulePath => modulePath.startsWith(pathPrefix));
      assert(index >= 0, `The bundle has no such module: pathPrefix=${pathPrefix}`);
      return context.__r(moduleIds[index]);
    },
    getInlineRequirePaths: () =>
      modulePaths.filter((_path, index) => inlineRequireIds.has(moduleIds[index])),
  };
}
