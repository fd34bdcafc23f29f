import assert from 'node:assert/strict';
import { join, relative } from 'node:path';
import ts from 'typescript';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { findWorkletViolations, type WorkletViolation } from './findWorkletViolations';

const VIOLATION_MESSAGES: Record<WorkletViolation['code'], string> = {
  notWorklet:
    "cannot run on the UI runtime. Give its definition a 'worklet' directive, or use scheduleOnRN.",
  classInstance:
    'is a class or class instance, which cannot be copied to the UI runtime. Capture plain data.',
  localScheduledFunction:
    'is created on the UI runtime, so scheduleOnRN cannot call it. Define it outside the worklet.',
};

/** The app's source files and compiler options. */
export function readAppConfig(): ts.ParsedCommandLine {
  const { config } = ts.readConfigFile(join(PROJECT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  return ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY);
}

function formatViolation({ code, node }: WorkletViolation): string {
  const sourceFile = node.getSourceFile();
  const lineNumber = sourceFile.getLineAndCharacterOfPosition(node.getStart()).line + 1;
  const path = relative(PROJECT_DIRECTORY, sourceFile.fileName);
  return `${path}:${lineNumber} \`${node.getText()}\` ${VIOLATION_MESSAGES[code]}`;
}

export function checkUiWorklets(): void {
  const { fileNames, options } = readAppConfig();
  // The solver's worklet forwards its imports, so it may call any function.
  const rootPaths = fileNames.filter(path => !path.includes('/src/services/device/'));
  const violations = findWorkletViolations(ts.createProgram(rootPaths, options));
  assert(violations.length === 0, violations.map(formatViolation).join('\n'));
}
