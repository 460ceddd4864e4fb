const PERCENT_ENCODED_PATTERN = /(?:%[0-9a-f]{2})+/gi;

/** Returns `path` with forward slashes, without a leading slash and without dot segments. */
export const normalizePartPath = (path: string): string => {
  const segments: string[] = [];
  for (const segment of path.split(/[\\/]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
};

const decodePercentSequence = (sequence: string): string => {
  try {
    return decodeURIComponent(sequence);
  } catch {
    // A sequence that is not UTF-8 is a literal part of the name.
    return sequence;
  }
};

/** Part names that differ only in case or percent-encoding are equivalent, and have one key. */
export const getPartKey = (path: string): string =>
  normalizePartPath(path).replace(PERCENT_ENCODED_PATTERN, decodePercentSequence).toLowerCase();

/** Returns `xl/` for `xl/workbook.xml`, and an empty string for a part at the root. */
export const getPartDirectory = (path: string): string => path.slice(0, path.lastIndexOf('/') + 1);

/** In lower case, without the dot. */
export const getPartExtension = (path: string): string =>
  /\.([^./]*)$/.exec(path)?.[1]?.toLowerCase() ?? '';

/** Resolves the `Target` of a relationship of the part at `sourcePath`. */
export const resolveTarget = (sourcePath: string, target: string): string =>
  normalizePartPath(/^[\\/]/.test(target) ? target : getPartDirectory(sourcePath) + target);

/** An empty `sourcePath` denotes the package itself. */
export const getRelationshipsPath = (sourcePath: string): string => {
  const directory = getPartDirectory(sourcePath);
  return `${directory}_rels/${sourcePath.slice(directory.length)}.rels`;
};
