/** Draws the image at `uri` over white. */
export const drawOnWhiteCanvas = async (
  uri: string,
): Promise<OffscreenCanvasRenderingContext2D> => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, image.naturalWidth, image.naturalHeight);
  context.drawImage(image, 0, 0);
  return context;
};

export const createJpegUri = async (canvas: OffscreenCanvas, quality: number): Promise<string> =>
  URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
