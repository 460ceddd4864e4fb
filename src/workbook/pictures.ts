import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';

import type { Picture } from './drawing';
import type { CellSource } from './source';
import { getCellSource, type Overlay, type Sheet } from './workbook';

const applyPictureEdits = memoizeByIdentity(
  (cellSource: CellSource, edits: Overlay['pictures']): Picture[] =>
    [
      ...cellSource.pictures.filter((picture) => !edits.has(picture.id)),
      ...[...edits.values()].filter((edit) => edit !== 'deleted'),
    ].sort((first, second) => first.zIndex - second.zIndex),
);

/** All pictures in stacking order. The result keeps its identity until a picture is edited. */
export const getPictures = (sheet: Sheet): readonly Picture[] =>
  applyPictureEdits(getCellSource(sheet), sheet.overlay.pictures);
