import { memo, type ReactNode, useSyncExternalStore } from 'react';

import type { SceneController } from '@/workbook/layout/sceneController';

import { Headers } from './Headers';
import { Pane } from './Pane';

interface SceneViewProps {
  controller: SceneController;
}

/** The only component that renders for every change of the mounted tiles. */
export const SceneView = memo(function SceneView({ controller }: SceneViewProps): ReactNode {
  const scene = useSyncExternalStore(controller.subscribe, controller.getScene);
  return (
    <>
      {scene.panes.map((pane) => (
        <Pane key={pane.key} pane={pane} zoom={scene.zoom} />
      ))}
      <Headers scene={scene} />
    </>
  );
});
