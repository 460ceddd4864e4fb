import random from 'lodash/random';

import {
  drawBox,
  drawBrickWall,
  drawCircle,
  drawEach,
  drawGradient,
  drawSky,
  drawSpecks,
  drawTrafficCone,
  fillPath,
  strokePath,
} from './shapes';

export const drawCurb = (): string[] => [
  drawSky(),
  drawEach(14, (index) =>
    drawCircle(index * 32, 92, random(22, 34), index % 2 ? '#4f7f4a' : '#628f52'),
  ),
  drawGradient(100, 300, ['#6a6f75', '#3d4146']),
  fillPath('M0 96H400V118L0 214z', '#bdb8ae'),
  drawEach(34, (index) => strokePath(`M${index * 12 + 2} 102V34`, '#23402f', 2.4)),
  strokePath('M0 46H400M0 92H400', '#23402f', 3),
  fillPath('M0 196L400 112V120L0 220z', '#e2ded5'),
  fillPath('M0 220L400 120V130L0 250z', '#9c978d'),
  strokePath('M62 183l20 17v26M250 144l14 10v17M330 127l11 8v13', '#67635b', 1.6),
  strokePath('M160 163l9 6l-3 4l11 3l-4 9l5 5l-2 7', '#35322d', 2),
  strokePath('M0 280L400 141M16 296L400 151', '#f0c937', 5),
  fillPath('M214 248l74-30l48 18l-72 38z', '#23262a'),
  drawEach(6, (index) =>
    strokePath(`M${226 + index * 11.5} ${247 - index * 4.8}l40 19`, '#636a72', 3),
  ),
  drawSpecks(104, 0.9),
  drawTrafficCone(120, 160),
];

/** Projects a corner of the paving grid, whose rows grow toward the viewer. */
const projectSlabCorner = (row: number, column: number): string => {
  const scale = 1.24 ** row;
  return `${200 + (column - 9) * 24 * scale} ${18 + 44 * scale}`;
};

const drawSlab = (row: number, column: number): string[] => {
  const farEdge = `${projectSlabCorner(row, column)}L${projectSlabCorner(row, column + 1)}`;
  const nearEdge = `${projectSlabCorner(row + 1, column + 1)}L${projectSlabCorner(row + 1, column)}`;
  const outline = `M${farEdge}L${nearEdge}z`;
  const color = `hsl(${random(24, 38)} ${random(10, 24)}% ${random(60, 73)}%)`;
  return [fillPath(outline, color), strokePath(outline, '#5f5a4c', 0.6 + row / 4)];
};

export const drawPaving = (): string[] => [
  drawBrickWall(0),
  drawEach(9, (row) => drawEach(19, (column) => drawSlab(row, column - (row % 2) / 2))),
  drawBox(0, 62, 400, 9, '#00000030'),
  strokePath('M150 217l18 12l-5 10l22 9l6 15M168 229l26-4', '#3f3b33', 1.6),
  drawEach(9, (index) => strokePath(`M${index * 47 + 8} 64l-4-9m4 9v-12m0 12l5-9`, '#5c8a3c', 1.8)),
  drawSpecks(62, 0.8),
  drawTrafficCone(286, 196),
];

export const drawHandrail = (): string[] => [
  drawGradient(0, 300, ['#4f7f96', '#35596c']),
  drawEach(20, (index) => drawBox(index * 20, 0, 5, 300, '#00000018')),
  drawEach(10, (index) => [
    drawBox(index * 44 - 10, 288 - index * 20, 420, 21, index % 2 ? '#c4c0b8' : '#bbb7ae'),
    drawBox(index * 44 - 13, 286 - index * 20, 47, 4, '#f5c518'),
  ]),
  drawSpecks(0, 0.6),
  strokePath('M30 200L420 23M30 240L420 63', '#00000024', 8),
  drawEach(4, (index) => [
    strokePath(`M${56 + index * 88} ${264 - index * 40}v-92`, '#aeb7bf', 7),
    strokePath(`M${54.5 + index * 88} ${262 - index * 40}v-88`, '#f1f5f8', 1.6),
    drawBox(46 + index * 88, 262 - index * 40, 20, 5, '#7b858e'),
  ]),
  strokePath('M56 218L410 57', '#aeb7bf', 5),
  strokePath('M56 218L30 230q-16 4-16-16q0-22 14-29L410 11', '#bcc5cc', 10),
  strokePath('M12 210q1-20 15-27L410 8.5', '#ffffff', 2.2),
];

const drawWindow = (x: number, y: number): string[] => [
  drawBox(x - 6, y - 11, 96, 11, '#d9d3c7'),
  drawBox(x, y, 84, 92, '#f8fafc'),
  drawBox(x + 5, y + 5, 74, 82, '#4d86ad'),
  fillPath(`M${x + 5} ${y + 66}l50-61h20l-67 82h-3z`, '#ffffff40'),
  drawBox(x + 5, y + 5, 74, 6, '#00000030'),
  strokePath(`M${x + 42} ${y + 3}v86M${x + 3} ${y + 34}h78`, '#f8fafc', 4),
  drawBox(x - 7, y + 92, 98, 7, '#e7e2d8'),
  drawBox(x - 4, y + 99, 95, 5, '#00000038'),
];

export const drawRoof = (): string[] => [
  drawSky(),
  drawBrickWall(160),
  drawBox(0, 160, 400, 34, '#00000048'),
  drawBox(0, 70, 400, 78, '#2c333a'),
  drawEach(6, (row) =>
    drawEach(19, (column) =>
      drawBox(
        column * 23 - (row % 2) * 11,
        70 + row * 13,
        22,
        12,
        `hsl(212 14% ${random(31, 41)}%)`,
      ),
    ),
  ),
  drawEach(12, (index) => drawBox(index * 35, 63, 34, 8, '#a4553a')),
  drawBox(0, 148, 400, 24, '#f1efe9'),
  strokePath('M0 153H168M186 161L250 153H400M320 158v20l12 16V300', '#22272c', 11),
  strokePath('M0 150H168M186 158L250 150H400M329 198V300', '#6b7680', 1.6),
  fillPath('M164 172h28q-2 70-10 128h-10q-8-60-8-128z', '#1e3a2a48'),
  drawEach(5, (index) => drawCircle(178, 172 + index * index * 5 + index * 8, 2, '#cfeaff')),
  ...drawWindow(40, 222),
];

export const drawWindows = (): string[] => [
  drawBrickWall(0),
  drawBox(0, 146, 400, 9, '#d9d3c7'),
  drawEach(3, (index) => [
    ...drawWindow(32 + index * 126, 28),
    ...drawWindow(32 + index * 126, 182),
  ]),
  strokePath('M220 90l-14-18m14 18l14-12m-14 12l12 20m-12-20l-15 12m15-12l2-24', '#ffffff', 0.9),
];
