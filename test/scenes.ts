import { type Scene, type SceneInput, updateScene } from '@/workbook/layout/scene';
import type { TileContent } from '@/workbook/layout/tile';

import { createSceneInput } from './gridSheets';

export const listTiles = ({ panes }: Scene): TileContent[] =>
  panes.flatMap(({ tiles }) => [...tiles.values()].map(({ content }) => content));

export const listDrawnReferences = (scene: Scene): string[] =>
  [
    ...listTiles(scene).flatMap(({ texts }) => texts),
    ...scene.panes.flatMap(({ detachedTexts }) => detachedTexts),
  ].map(({ reference }) => reference);

export const advanceScene = (scene: Scene, changes: Partial<SceneInput>): Scene =>
  updateScene(scene, { ...createSceneInput(scene.layout.sheet), layout: scene.layout, ...changes })
    .scene;
