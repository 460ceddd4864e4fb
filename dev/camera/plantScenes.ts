import {
  drawBox,
  drawCircle,
  drawEach,
  drawGradient,
  drawSky,
  drawSpecks,
  drawTrafficCone,
  fillPath,
  strokePath,
} from './shapes';

const drawQuarry = (): string[] => [
  drawSky(),
  fillPath('M0 190Q50 140 120 168T260 160T400 150V230H0z', '#a9c0c9'),
  fillPath('M0 205Q90 170 180 196T400 184V230H0z', '#7f9f83'),
  drawGradient(218, 300, ['#cdb592', '#94785a']),
  drawSpecks(220, 1.3),
];

export const drawConveyor = (): string[] => [
  ...drawQuarry(),
  fillPath('M24 256h230l40 14H50z', '#00000030'),
  fillPath('M262 256Q310 200 342 158Q372 196 420 256Q340 268 262 256z', '#9a9690'),
  fillPath('M342 158Q372 196 420 256Q380 263 350 262z', '#7c7873'),
  drawEach(14, (index) =>
    drawCircle(336 + index / 2 + (index % 3) * 2, 84 + index * 6, 1.8, '#6b6762'),
  ),
  strokePath('M170 226L250 122M186 226V154M186 206L216 166', '#39434d', 5),
  '<g transform="rotate(-26 100 186)">',
  strokePath('M100 186H358', '#1f2429', 11),
  drawEach(16, (index) => [
    strokePath(`M${100 + index * 16} 190l8 13l8-13`, '#e9a410', 2),
    drawCircle(110 + index * 16, 186, 2.6, '#aab3bb'),
    fillPath(`M${102 + index * 16} 181l4-${4 + (index % 3)}l6 1l4 ${3 + (index % 3)}z`, '#85807a'),
  ]),
  strokePath('M100 191H356M108 203H348', '#f5b81c', 3),
  '</g>',
  fillPath('M22 128H122L106 168H42z', '#4b5763'),
  strokePath('M22 128H122M52 130l6 36M92 130l-4 36', '#333c45', 3),
  drawBox(36, 168, 110, 56, '#f5b81c'),
  drawBox(36, 212, 156, 14, '#c98a0c'),
  drawEach(6, (index) => drawBox(46, 177 + index * 5, 40, 2.4, '#6b4e0b')),
  drawCircle(118, 191, 16, '#39434d'),
  drawCircle(118, 191, 5, '#aab3bb'),
  strokePath('M48 242H180', '#1f2429', 30),
  drawEach(6, (index) => drawCircle(49 + index * 26, 242, 9, '#66717c')),
];

export const drawHopper = (): string[] => [
  ...drawQuarry(),
  fillPath('M104 262H296l60 16H140z', '#00000030'),
  strokePath('M140 120V248M262 120V248', '#2b343c', 6),
  fillPath('M112 60Q160 22 200 36T290 60z', '#8f8a84'),
  fillPath('M96 112H304L226 196H174z', '#1d6f8f'),
  fillPath('M250 112H304L226 196H210z', '#16566f'),
  drawBox(96, 58, 208, 56, '#2789ad'),
  drawEach(7, (index) => drawBox(100 + index * 32.5, 58, 5, 56, '#1d6f8f')),
  strokePath('M94 58H306M94 113H306', '#124559', 5),
  fillPath('M140 116q4 30 8 6q4 22 8-6z', '#9a5a2ba0'),
  drawBox(178, 196, 44, 16, '#39434d'),
  strokePath('M110 116V262M290 116V262', '#46525d', 9),
  strokePath('M110 170L290 256M290 170L110 256', '#5c6975', 3),
  strokePath('M160 228H410', '#1f2429', 12),
  drawEach(13, (index) => drawCircle(162 + index * 20, 228, 3.2, '#aab3bb')),
  fillPath('M200 70l18 32h-36z', '#facc15'),
  strokePath('M200 81v10m0 6v0.1', '#1f2429', 3),
  strokePath('M68 264V52q0-12 14-12M88 264V52', '#f5b81c', 3),
  drawEach(15, (index) => strokePath(`M68 ${62 + index * 14}h20`, '#f5b81c', 2)),
];

const drawDockDoor = (x: number, shutterHeight: number): string[] => [
  drawBox(x - 10, 96, 140, 124, '#22272c'),
  drawBox(x, 106, 120, 114, '#3b3630'),
  drawEach(3, (index) => [
    drawBox(x + 12 + index * 33, 184, 30, 30, '#c9975a'),
    drawBox(x + 24 + index * 33, 184, 6, 12, '#ecd9b8'),
  ]),
  drawBox(x + 8, 214, 104, 6, '#8a6238'),
  drawBox(x, 106, 120, shutterHeight, '#2f6fb5'),
  drawEach(shutterHeight / 6, (index) => drawBox(x, 110 + index * 6, 120, 1.2, '#1f4f86')),
  drawBox(x - 8, 228, 12, 22, '#16191c'),
  drawBox(x + 116, 228, 12, 22, '#16191c'),
];

export const drawLoadingBay = (): string[] => [
  drawSky(),
  drawBox(0, 48, 400, 174, '#dfe4e8'),
  drawEach(50, (index) => drawBox(index * 8, 48, 2, 174, '#c5ccd3')),
  drawBox(0, 42, 400, 9, '#39434d'),
  drawBox(0, 76, 400, 8, '#46525d'),
  drawBox(0, 84, 400, 12, '#00000026'),
  drawBox(0, 220, 400, 34, '#a8a59e'),
  drawBox(0, 220, 400, 7, '#facc15'),
  drawEach(25, (index) => fillPath(`M${index * 16} 227l6-7h8l-6 7z`, '#1f2429')),
  ...drawDockDoor(48, 114),
  ...drawDockDoor(232, 48),
  drawGradient(254, 300, ['#53585e', '#6d7278']),
  drawSpecks(230, 0.7),
  strokePath('M36 256L0 300M200 256V300M364 256L400 300', '#f5d547', 3),
  drawTrafficCone(204, 286),
];
