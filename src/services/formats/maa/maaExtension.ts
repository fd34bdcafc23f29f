import { z } from 'zod';
import { CONDUCTOR_MATERIALS, type ConductorMaterialId } from '../../model/conductorMaterials';
import { removeControlCharacters } from '../textLines';

const EXTENSION_PREFIX = 'Wirelobe: ';

const extensionSchema = z
  .object({
    title: z.string(),
    soil: z.object({
      groundPermittivity: z.number().min(1),
      groundConductivity: z.number().min(0),
    }),
    insulation: z.object({ thicknessMm: z.number().min(0), permittivity: z.number().min(1) }),
    conductorMaterial: z.enum(Object.keys(CONDUCTOR_MATERIALS) as ConductorMaterialId[]),
    solverMethod: z.enum(['galerkin', 'pointMatching']),
    /** The loads whose quality factor the file holds as a resistance. */
    loadLosses: z.array(
      z.object({ loadIndex: z.number(), r: z.number().min(0), qualityFactor: z.number().min(0) }),
    ),
  })
  .partial();

/** What .maa has no field for. It is written as one line of JSON at the end of the comment. */
export type MaaExtension = z.infer<typeof extensionSchema>;

function hasExtensionPrefix(line: string): boolean {
  return line.startsWith(EXTENSION_PREFIX);
}

function parseExtensionLine(line: string): MaaExtension | null {
  try {
    return extensionSchema.parse(JSON.parse(line.slice(EXTENSION_PREFIX.length)));
  } catch {
    return null;
  }
}

/**
 * Takes the last extension line out of a comment; MMANA-GAL may have added lines after it. An
 * invalid one stays in the comment.
 */
export function extractExtension(lines: string[]): { comment: string; extension: MaaExtension } {
  const lineIndex = lines.map(hasExtensionPrefix).lastIndexOf(true);
  const extension = lineIndex < 0 ? null : parseExtensionLine(lines[lineIndex]);
  const commentLines = extension ? lines.filter((_, index) => index !== lineIndex) : lines;
  return {
    comment: commentLines.map(removeControlCharacters).join('\n').trim(),
    extension: extension ?? {},
  };
}

/** An empty extension is written only to stop a line of the user's from being read as one. */
export function appendExtension(commentLines: string[], extension: MaaExtension): string[] {
  const json = JSON.stringify(extension);
  const isNeeded = json !== '{}' || commentLines.some(hasExtensionPrefix);
  return isNeeded ? [...commentLines, EXTENSION_PREFIX + json] : commentLines;
}
