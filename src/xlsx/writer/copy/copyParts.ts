import type { OutputPackage } from '../package/OutputPackage';
import { isOwnedPartType } from '../package/partGraph';

/**
 * Copies the part at `sourcePath` and every part that it owns. Images and pivot caches are shared
 * instead. Relationship ids stay the same, so each copy can keep its compressed bytes.
 */
export const copyPartTree = async (
  output: OutputPackage,
  sourcePath: string,
  copiedPaths = new Map<string, string>(),
): Promise<string> => {
  const existingPath = copiedPaths.get(sourcePath);
  if (existingPath) return existingPath;
  const path = await output.copyPart(sourcePath);
  copiedPaths.set(sourcePath, path);
  const relationships = await output.getRelationships(path);
  for (const entry of relationships.entries) {
    if (!entry.partPath || !isOwnedPartType(entry.typeName)) continue;
    relationships.setPartPath(entry, await copyPartTree(output, entry.partPath, copiedPaths));
  }
  return path;
};
