import { memo, type ReactNode, startTransition, useLayoutEffect, useState } from 'react';

import type { Scene } from '@/workbook/layout/scene';
import type { SceneController } from '@/workbook/layout/sceneController';

import { Headers } from './Headers';
import { Pane } from './Pane';

interface SceneViewProps {
  controller: SceneController;
}

/** Scrolling renders as a transition, which React interrupts for frames and touches. */
const useRenderedScene = (controller: SceneController): Scene => {
  const [scene, setScene] = useState(controller.getScene);
  useLayoutEffect(() => {
    const renderScene = (): void => setScene(controller.getScene());
    renderScene();
    return controller.subscribe((isUrgent) =>
      isUrgent ? renderScene() : startTransition(renderScene),
    );
  }, [controller]);
  useLayoutEffect(() => controller.markSceneRendered(scene), [controller, scene]);
  return scene;
};

/** The only component that renders for every change of the mounted tiles. */
export const SceneView = memo(function SceneView({ controller }: SceneViewProps): ReactNode {
  const scene = useRenderedScene(controller);
  return (
    <>
      {scene.panes.map((pane) => (
        <Pane key={pane.key} pane={pane} />
      ))}
      <Headers scene={scene} />
    </>
  );
});
