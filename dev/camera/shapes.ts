import random from 'lodash/random';
import times from 'lodash/times';

/** Scenes are SVG markup in a view box of this size. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;

export const drawBox = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string => `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

export const drawCircle = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const fillPath = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path: string, color: string, width = 1): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawEach = (count: number, drawItem: (index: number) => string | string[]): string =>
  times(count, drawItem).flat().join('');

/** Fills the scene's width from `top` to `bottom` with a vertical gradient. */
export const drawGradient = (top: number, bottom: number, colors: [string, string]): string =>
  `<linearGradient id="gradient${top}" x2="0" y2="1"><stop stop-color="${colors[0]}"/><stop offset="1" stop-color="${colors[1]}"/></linearGradient>` +
  drawBox(0, top, SCENE_WIDTH, bottom - top, `url(#gradient${top})`);

/** Scatters light and dark specks below `top`, as gravel or the grain of concrete. */
export const drawSpecks = (top: number, maxRadius: number): string =>
  drawEach(700, (index) =>
    drawCircle(
      random(SCENE_WIDTH, true),
      random(top, SCENE_HEIGHT, true),
      random(0.2, maxRadius),
      index % 2 ? '#ffffff2e' : '#00000026',
    ),
  );

const drawCloud = (x: number, y: number): string =>
  fillPath(`M${x} ${y}a11 11 0 0 1 12-13a17 17 0 0 1 32-4a13 13 0 0 1 20 17z`, '#ffffffd0');

export const drawSky = (): string =>
  drawGradient(0, SCENE_HEIGHT, ['#5ea7e0', '#f2f8fb']) + drawCloud(28, 52) + drawCloud(300, 38);

export const drawBrickWall = (top: number): string =>
  drawBox(0, top, SCENE_WIDTH, SCENE_HEIGHT, '#d8c8b8') +
  drawEach(30, (row) =>
    drawEach(16, (column) => {
      const color = `hsl(${random(10, 18)} ${random(42, 52)}% ${random(40, 49)}%)`;
      return drawBox(column * 28 - (row % 2) * 14, top + row * 10, 26.8, 8.8, color);
    }),
  );

export const drawTrafficCone = (x: number, y: number): string =>
  [
    fillPath(`M${x - 22} ${y}h44l26 7h-52z`, '#00000038'),
    fillPath(`M${x - 15} ${y - 4}l11-56h8l11 56z`, '#f26a21'),
    fillPath(`M${x - 11} ${y - 24}l3.3-17h15.400l3.3 17z`, '#fafafa'),
    fillPath(`M${x + 6} ${y - 4}l-5-56h3l11 56z`, '#00000020'),
    drawBox(x - 22, y - 5, 44, 6, '#27272a'),
  ].join('');
