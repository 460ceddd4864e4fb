import { yieldWhenDue } from '@/helpers/task';
import { skipIfUnreadable } from '@/workbook/fileErrors';

import type { OutputPackage } from './OutputPackage';

/** Relationship types whose targets several sheets may share. Any other belongs to one sheet. */
const SHARED_PART_TYPES = new Set([
  'image',
  'hdphoto',
  'media',
  'audio',
  'video',
  'model3d',
  'hyperlink',
  'pivotCacheDefinition',
]);

export const isOwnedPartType = (typeName: string): boolean => !SHARED_PART_TYPES.has(typeName);

/** Maps the path of each part that is reachable from `startPaths` to its relationship type name. */
const findReachableParts = async (
  output: OutputPackage,
  startPaths: readonly string[],
  isFollowed: (typeName: string) => boolean = () => true,
): Promise<Map<string, string>> => {
  const typeNames = new Map(startPaths.map((path) => [path, '']));
  // The loop also visits the entries that it adds.
  for (const path of typeNames.keys()) {
    for (const { typeName, partPath } of (await output.getRelationships(path)).entries) {
      if (partPath && isFollowed(typeName)) typeNames.set(partPath, typeName);
    }
    await yieldWhenDue();
  }
  return typeNames;
};

/**
 * The paths of the parts of `typeNames` that belong to the sheets at `sheetPaths`, at any
 * depth.
 */
export const listOwnedParts = async (
  output: OutputPackage,
  sheetPaths: readonly string[],
  typeNames: readonly string[],
): Promise<string[]> => {
  const parts = await skipIfUnreadable(findReachableParts(output, sheetPaths, isOwnedPartType));
  return [...(parts ?? [])].filter(([, type]) => typeNames.includes(type)).map(([path]) => path);
};

/** The joined text of the parts that `listOwnedParts` returns. */
export const readOwnedParts = async (
  output: OutputPackage,
  sheetPaths: readonly string[],
  typeNames: readonly string[],
): Promise<string> => {
  const paths = await listOwnedParts(output, sheetPaths, typeNames);
  return (await Promise.all(paths.map((path) => output.readText(path)))).join('');
};

const findOrphanedParts = async (output: OutputPackage): Promise<string[]> => {
  const candidates = await findReachableParts(output, output.releasedPaths);
  if (candidates.size === 0) return [];
  const otherPaths = output.partPaths.filter((path) => !candidates.has(path));
  const retainedParts = await findReachableParts(output, ['', ...otherPaths]);
  return [...candidates.keys()].filter((path) => !retainedParts.has(path));
};

/**
 * Removes the parts that have lost their last relationship, and the parts below them. A part that
 * had none in the original file is kept.
 */
export const removeOrphanedParts = async (output: OutputPackage): Promise<void> => {
  output.removeParts((await skipIfUnreadable(findOrphanedParts(output))) ?? []);
};
