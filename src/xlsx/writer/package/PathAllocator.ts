import { getPartKey } from '../../partPaths';

const NUMBERED_PATH_PATTERN = /^(.*?)\d*(\.[^./]*)?$/;
const EXTENSION_PATTERN = /\.[^./]*$/;

/** Names new parts. As in Excel, `image1.png` and `image1.jpeg` never exist together. */
export class PathAllocator {
  /** Part keys without their extensions. */
  private readonly excludedKeys = new Set<string>();
  private readonly lastNumbersByStem = new Map<string, number>();

  excludePaths(paths: readonly string[]): void {
    for (const path of paths)
      this.excludedKeys.add(getPartKey(path).replace(EXTENSION_PATTERN, ''));
  }

  /** Returns `templatePath` with an unused number before its extension. */
  allocatePath(templatePath: string): string {
    const [, stem = '', extension = ''] = NUMBERED_PATH_PATTERN.exec(templatePath) ?? [];
    const stemKey = getPartKey(stem);
    let number = (this.lastNumbersByStem.get(stemKey) ?? 0) + 1;
    while (this.excludedKeys.has(getPartKey(stem + number))) number += 1;
    this.lastNumbersByStem.set(stemKey, number);
    return stem + number + extension;
  }
}
