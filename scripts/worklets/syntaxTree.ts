import ts from 'typescript';

export type FunctionWithBody = ts.FunctionLikeDeclaration & { body: ts.ConciseBody };

/** The descendants of root that satisfy predicate, in source order. */
export function findNodes<Match extends ts.Node>(
  root: ts.Node,
  predicate: (node: ts.Node) => node is Match,
): Match[] {
  const matches: Match[] = [];
  function visitNode(node: ts.Node): void {
    if (predicate(node)) matches.push(node);
    node.forEachChild(visitNode);
  }
  root.forEachChild(visitNode);
  return matches;
}

export function isFunctionWithBody(node: ts.Node): node is FunctionWithBody {
  return ts.isFunctionLike(node) && 'body' in node && node.body !== undefined;
}

export function getProjectFiles(program: ts.Program): ts.SourceFile[] {
  return program.getSourceFiles().filter(isProjectNode);
}

export function isProjectNode(node: ts.Node): boolean {
  const { fileName, isDeclarationFile } = node.getSourceFile();
  return !isDeclarationFile && !fileName.includes('/node_modules/');
}

/** The declaration of the variable or function that identifier refers to. */
export function getValueDeclaration(
  checker: ts.TypeChecker,
  identifier: ts.Identifier,
): ts.Declaration | undefined {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  return symbol?.valueDeclaration;
}
