import ts from 'typescript';
import { findNodes, getProjectFiles, isFunctionWithBody, isProjectNode } from './syntaxTree';

/** Lists the definitions of the functions that node can evaluate to; none if it is not callable. */
export type DefinitionResolver = (node: ts.Node) => ts.Node[];

function getSignatureDeclarations(type: ts.Type | undefined): ts.Node[] {
  if (type?.isUnion()) return type.types.flatMap(getSignatureDeclarations);
  return type?.getCallSignatures().flatMap(signature => signature.declaration ?? []) ?? [];
}

function canBeFunctionValue(node: ts.Node): node is ts.Expression {
  return (
    ts.isArrowFunction(node) ||
    ts.isFunctionExpression(node) ||
    ts.isIdentifier(node) ||
    ts.isPropertyAccessExpression(node) ||
    ts.isCallExpression(node)
  );
}

/** For each function type, the props, arguments and other expressions that are assigned to it. */
function indexAssignedValues(program: ts.Program): Map<ts.Node, ts.Expression[]> {
  const checker = program.getTypeChecker();
  const valuesByType = new Map<ts.Node, ts.Expression[]>();
  for (const value of getProjectFiles(program).flatMap(file =>
    findNodes(file, canBeFunctionValue),
  )) {
    for (const declaration of getSignatureDeclarations(checker.getContextualType(value))) {
      valuesByType.set(declaration, [...(valuesByType.get(declaration) ?? []), value]);
    }
  }
  return valuesByType;
}

/**
 * An inferred type leads directly to its function. A written function type, such as that of a prop,
 * leads to every function that the project assigns to it, or to itself if there is none.
 */
export function createDefinitionResolver(program: ts.Program): DefinitionResolver {
  const checker = program.getTypeChecker();
  // The index type-checks every file, so it is built on first use.
  let valuesByType: Map<ts.Node, ts.Expression[]> | undefined;

  function resolveDefinitions(node: ts.Node, visitedTypes: Set<ts.Node>): ts.Node[] {
    return getSignatureDeclarations(checker.getTypeAtLocation(node)).flatMap(declaration => {
      if (isFunctionWithBody(declaration) || !isProjectNode(declaration)) return [declaration];
      if (visitedTypes.has(declaration)) return [];
      visitedTypes.add(declaration);
      valuesByType ??= indexAssignedValues(program);
      const values = valuesByType.get(declaration);
      return values?.flatMap(value => resolveDefinitions(value, visitedTypes)) ?? [declaration];
    });
  }

  return node => resolveDefinitions(node, new Set());
}
