import { memo, type ReactNode } from 'react';

import type { Projection } from '@/workbook/layout/rectangle';
import type { PositionedText } from '@/workbook/layout/tileTexts';

import { useGridContext } from './GridContext';
import { ACTIVATE_ACTIONS } from './gridStyles';
import { TextBoxView } from './TextBoxView';

interface CellTextViewProps extends Projection {
  text: PositionedText;
}

export const CellTextView = memo(function CellTextView({
  text,
  x,
  y,
  zoom,
}: CellTextViewProps): ReactNode {
  const { pressTarget } = useGridContext();
  return (
    <TextBoxView
      box={text}
      projection={{ x, y, zoom }}
      accessible
      aria-label={`${text.reference}, ${text.fullText}`}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => pressTarget(text.position)}
    />
  );
});
