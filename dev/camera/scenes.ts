import { drawCurb, drawHandrail, drawPaving, drawRoof, drawWindows } from './buildingScenes';
import { drawConveyor, drawHopper, drawLoadingBay } from './plantScenes';
import { SCENE_HEIGHT, SCENE_WIDTH } from './shapes';

/** In the order of the sample report's rows. */
const SCENES = [
  drawConveyor,
  drawHopper,
  drawCurb,
  drawPaving,
  drawHandrail,
  drawRoof,
  drawWindows,
  drawLoadingBay,
];

/** Returns a 1600 × 1200 SVG image. Its textures are random, so no two calls give the same pixels. */
export const createSceneUri = (sceneIndex: number): string => {
  const drawScene = SCENES[sceneIndex % SCENES.length] ?? drawConveyor;
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">${drawScene().join('')}</svg>`;
  return `data:image/svg+xml;base64,${btoa(markup)}`;
};
