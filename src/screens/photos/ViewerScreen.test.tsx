import { tapCell } from '@test/gridGestures';
import { buildRotatedPictureForm } from '@test/photoForm';
import { pressControl, renderWorkbook } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

/** The picture measures 200 × 120 px on the sheet, so the viewer shows it at 400 × 240. */
const renderRotatedPicture = async (): Promise<void> => {
  await renderWorkbook(await buildRotatedPictureForm());
  await tapCell('B2');
  await pressControl('View full screen');
  const layout = { width: 400, height: 700 };
  fireEvent(await screen.findByTestId('picture-frame'), 'layout', { nativeEvent: { layout } });
};

it("rotates another program's picture as the sheet does", async () => {
  await renderRotatedPicture();
  expect(screen.getByTestId('picture-frame')).toHaveStyle({
    width: 240,
    height: 400,
    transform: [{ rotate: '90deg' }, { scaleX: 1 }, { scaleY: 1 }],
  });
});

it("crops another program's picture as the sheet does", async () => {
  await renderRotatedPicture();
  expect(screen.getByTestId('uncropped-picture')).toHaveStyle({ width: 480, height: 400 });
});
