import ts from 'typescript';
import { findUiCallbacks, findWorklets } from './findWorklets';
import { createDefinitionResolver, type DefinitionResolver } from './functionDefinitions';
import { findNodes, getProjectFiles, type FunctionWithBody } from './syntaxTree';

/** Declaration files of the functions that exist on the UI runtime, besides the language's own. */
const UI_LIBRARY_PATTERN =
  /\/node_modules\/react-native(-reanimated\/|-worklets\/|-gesture-handler\/|\/.*\/globals\.d\.ts$)/;

/** These send their first argument back to the app's runtime instead of calling it. */
const APP_RUNTIME_SCHEDULERS = ['scheduleOnRN', 'runOnJS'];

export interface WorkletViolation {
  code: 'notWorklet' | 'classInstance' | 'localScheduledFunction';
  node: ts.Node;
}

interface CheckContext {
  program: ts.Program;
  worklets: Set<ts.Node>;
  resolveDefinitions: DefinitionResolver;
}

function isInsideWorklet({ worklets }: CheckContext, node: ts.Node): boolean {
  return ts.findAncestor(node, ancestor => worklets.has(ancestor)) !== undefined;
}

function isUiLibraryNode({ program }: CheckContext, node: ts.Node): boolean {
  const sourceFile = node.getSourceFile();
  return (
    program.isSourceFileDefaultLibrary(sourceFile) || UI_LIBRARY_PATTERN.test(sourceFile.fileName)
  );
}

/** node is a value that the UI runtime will call. */
function checkFunctionValue(context: CheckContext, node: ts.Node): WorkletViolation[] {
  const canRunOnUi = context
    .resolveDefinitions(node)
    .every(
      definition => isInsideWorklet(context, definition) || isUiLibraryNode(context, definition),
    );
  return canRunOnUi ? [] : [{ code: 'notWorklet', node }];
}

function checkScheduledFunction(context: CheckContext, node: ts.Node): WorkletViolation[] {
  const isCreatedOnUi = context
    .resolveDefinitions(node)
    .some(definition => isInsideWorklet(context, definition.parent));
  return isCreatedOnUi ? [{ code: 'localScheduledFunction', node }] : [];
}

function checkCall(context: CheckContext, call: ts.CallExpression): WorkletViolation[] {
  if (APP_RUNTIME_SCHEDULERS.includes(call.expression.getText())) {
    return checkScheduledFunction(context, call.arguments[0]);
  }
  // A library function such as Array.map calls its arguments. A project function's use of its
  // parameters is checked in its own body.
  const isLibraryCall = context
    .resolveDefinitions(call.expression)
    .every(definition => isUiLibraryNode(context, definition));
  const calledValues = isLibraryCall ? call.arguments : [call.expression];
  return calledValues.flatMap(value => checkFunctionValue(context, value));
}

function checkIdentifier(context: CheckContext, node: ts.Identifier): WorkletViolation[] {
  const type = context.program.getTypeChecker().getTypeAtLocation(node).getNonNullableType();
  const declaration = type.getSymbol()?.valueDeclaration;
  const hasClassType =
    declaration && ts.isClassLike(declaration) && !isUiLibraryNode(context, declaration);
  return hasClassType ? [{ code: 'classInstance', node }] : [];
}

function checkWorklet(context: CheckContext, worklet: FunctionWithBody): WorkletViolation[] {
  return [
    ...findNodes(worklet, ts.isCallExpression).flatMap(call => checkCall(context, call)),
    ...findNodes(worklet, ts.isIdentifier).flatMap(node => checkIdentifier(context, node)),
  ];
}

/**
 * Finds code that would throw on the UI runtime. The browser and Jest have only one runtime, so they
 * run it without an error. Every worklet is checked, which covers transitive calls.
 */
export function findWorkletViolations(program: ts.Program): WorkletViolation[] {
  const checker = program.getTypeChecker();
  const sourceFiles = getProjectFiles(program);
  const worklets = sourceFiles.flatMap(sourceFile => findWorklets(checker, sourceFile));
  const callbacks = sourceFiles.flatMap(sourceFile => findUiCallbacks(checker, sourceFile));
  const context = {
    program,
    worklets: new Set(worklets),
    resolveDefinitions: createDefinitionResolver(program),
  };
  const isOutermost = (node: ts.Node): boolean => !isInsideWorklet(context, node.parent);
  return [
    ...callbacks.filter(isOutermost).flatMap(callback => checkFunctionValue(context, callback)),
    ...worklets.filter(isOutermost).flatMap(worklet => checkWorklet(context, worklet)),
  ];
}
