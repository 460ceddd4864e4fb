import type { ReactNode } from 'react';

import { formatTargetReference, getPictureRange } from '@/actions/photos/queueTargets';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import { getAnchorSize } from '@/workbook/anchors';
import type { Picture } from '@/workbook/drawing';
import { getTargetLabel } from '@/workbook/forms/targetLabel';
import { getPictureArea } from '@/workbook/pictures';
import type { Sheet } from '@/workbook/workbook';

import { Heading } from '../Heading';
import { formatPixelSize } from './formatPixelSize';
import { SIZE_MODE_LABELS } from './photoSizeInput';

const getTitle = (sheet: Sheet, picture: Picture): string => {
  const reference = formatTargetReference(getPictureRange(sheet, picture));
  const area = getPictureArea(sheet, picture);
  if (!area) return `Picture at ${reference}`;
  const label = getTargetLabel(sheet, area);
  return label ? `${reference} · ${label}` : `Photo in ${reference}`;
};

const getSubtitle = (sheet: Sheet, { photo, anchor, groupBounds }: Picture): string => {
  if (groupBounds) return 'Part of a group, so it can only be changed in Excel';
  if (!photo) return `Added in another program · ${formatPixelSize(getAnchorSize(sheet, anchor))}`;
  const pixelSize = formatPixelSize({ width: photo.pixelWidth, height: photo.pixelHeight });
  return `${SIZE_MODE_LABELS[photo.size.sizeMode]} · ${pixelSize}`;
};

interface PictureHeadingProps {
  picture: Picture;
}

export const PictureHeading = ({ picture }: PictureHeadingProps): ReactNode => {
  const sheet = useSession(selectActiveSheet);
  return <Heading title={getTitle(sheet, picture)} subtitle={getSubtitle(sheet, picture)} />;
};
