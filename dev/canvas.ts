/** Draws the image at `uri` over `backgroundColor`, downscaled to `maxSide` if it is larger. */
export const drawImageOnCanvas = async (
  uri: string,
  backgroundColor: string,
  maxSide = Infinity,
): Promise<OffscreenCanvasRenderingContext2D> => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(maxSide / Math.max(image.naturalWidth, image.naturalHeight), 1);
  const width = Math.max(Math.round(image.naturalWidth * scale), 1);
  const height = Math.max(Math.round(image.naturalHeight * scale), 1);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return context;
};

export const createJpegUri = async (canvas: OffscreenCanvas, quality: number): Promise<string> =>
  URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
