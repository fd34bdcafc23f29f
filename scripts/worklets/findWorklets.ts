import ts from 'typescript';
import {
  findNodes,
  getValueDeclaration,
  isFunctionWithBody,
  type FunctionWithBody,
} from './syntaxTree';

/** The Worklets Babel plugin adds a 'worklet' directive to the callbacks of these functions. */
const UI_CALLBACK_RECEIVER_PATTERN = new RegExp(
  `^(${[
    'useAnimated(Style|Props|Reaction|ScrollHandler)',
    'useDerivedValue',
    'useFrameCallback',
    'use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture',
    'with(Timing|Spring|Decay|Repeat)',
    '(scheduleOn|runOn)UI(Sync|Async)?',
  ].join('|')})$`,
);

function hasWorkletDirective(scope: ts.SourceFile | ts.ConciseBody): boolean {
  const [statement] = 'statements' in scope ? scope.statements : [];
  return statement !== undefined && /^(['"])worklet\1;?$/.test(statement.getText());
}

/** Follows an identifier to its definition in the same file, as the Babel plugin does. */
function resolveLocalValue(checker: ts.TypeChecker, node: ts.Node): ts.Node {
  const declaration = ts.isIdentifier(node) ? getValueDeclaration(checker, node) : undefined;
  if (declaration?.getSourceFile() !== node.getSourceFile()) return node;
  return ts.isVariableDeclaration(declaration) && declaration.initializer
    ? resolveLocalValue(checker, declaration.initializer)
    : declaration;
}

/** The argument itself, or the property values of a gesture's configuration object. */
function getArgumentValues(checker: ts.TypeChecker, argument: ts.Expression): ts.Node[] {
  const value = resolveLocalValue(checker, argument);
  if (!ts.isObjectLiteralExpression(value)) return [argument];
  if (value.properties.some(property => property.getText() === 'runOnJS: true')) return [];
  return value.properties.map(property => {
    if (ts.isPropertyAssignment(property)) return property.initializer;
    return ts.isShorthandPropertyAssignment(property) ? property.name : property;
  });
}

/** The functions that sourceFile hands to a library for execution on the UI runtime. */
export function findUiCallbacks(checker: ts.TypeChecker, sourceFile: ts.SourceFile): ts.Node[] {
  return findNodes(sourceFile, ts.isCallExpression)
    .filter(call => UI_CALLBACK_RECEIVER_PATTERN.test(call.expression.getText()))
    .flatMap(call => call.arguments.flatMap(argument => getArgumentValues(checker, argument)));
}

/** The functions of sourceFile that the Babel plugin compiles for the UI runtime. */
export function findWorklets(
  checker: ts.TypeChecker,
  sourceFile: ts.SourceFile,
): FunctionWithBody[] {
  const callbacks = findUiCallbacks(checker, sourceFile).map(callback =>
    resolveLocalValue(checker, callback),
  );
  const isWorkletFile = hasWorkletDirective(sourceFile);
  return findNodes(sourceFile, isFunctionWithBody).filter(
    node =>
      hasWorkletDirective(node.body) ||
      callbacks.includes(node) ||
      (isWorkletFile && !ts.findAncestor(node.parent, isFunctionWithBody)),
  );
}
