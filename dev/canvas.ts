/** Draws the image at `uri` over `backgroundColor`. */
export const drawImageOnCanvas = async (
  uri: string,
  backgroundColor: string,
): Promise<OffscreenCanvasRenderingContext2D> => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  return context;
};

export const createJpegUri = async (canvas: OffscreenCanvas, quality: number): Promise<string> =>
  URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
