import type { PaneScene } from '@/workbook/layout/paneScene';
import type { Projection } from '@/workbook/layout/rectangle';

/** The props of a component that draws over the cells of a pane, inside a `SheetLayer`. */
export interface OverlayProps {
  pane: PaneScene;
  projection: Projection;
}
