import { getExposure, type Exposure } from '@inkfold/core/cartoon/getExposure';
import { getCropRect, type Crop, type LineStrength } from '@inkfold/core/cartoon/panel';
import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import { ShaderSurface } from './ShaderSurface';

const EXPOSURE_SAMPLE_SIZE = 48;

/** `sigma` sets the width of a line, and `edgeThreshold` the least contrast that gets one. */
const LINE_PARAMETERS: Record<LineStrength, { sigma: number; edgeThreshold: number }> = {
  fine: { sigma: 1.25, edgeThreshold: 0.085 },
  medium: { sigma: 1.7, edgeThreshold: 0.07 },
  bold: { sigma: 2.4, edgeThreshold: 0.065 },
};

/** Measures the whole photo, so that a close crop of a dark face does not count as underexposed. */
function measureExposure(photo: SkImage): Exposure {
  const size = EXPOSURE_SAMPLE_SIZE;
  const surface = new ShaderSurface(size);
  try {
    const pixels = surface
      .drawImage(photo, Skia.XYWHRect(0, 0, photo.width(), photo.height()))
      .readPixels(0, 0, {
        width: size,
        height: size,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      });
    if (!pixels) throw new Error('Reading the pixels of the exposure sample failed');
    return getExposure(pixels);
  } finally {
    surface.dispose();
  }
}

/** Returns `crop` of `photo` as a drawing of `size` pixels: ink lines over flat colour. */
export function stylizePhoto(
  photo: SkImage,
  crop: Crop,
  lineStrength: LineStrength,
  size: number,
): SkImage {
  const { sigma, edgeThreshold } = LINE_PARAMETERS[lineStrength];
  const { blackPoint, gain, gamma } = measureExposure(photo);
  const surface = new ShaderSurface(size);

  function smoothImage(image: SkImage, [dx, dy]: [number, number], rangeSigma: number): SkImage {
    const firstPass = surface.runPass('bilateral', [dx, dy, rangeSigma], [image]);
    return surface.runPass('bilateral', [-dy, dx, rangeSigma], [firstPass]);
  }

  try {
    const cropped = surface.drawImage(
      photo,
      getCropRect({ width: photo.width(), height: photo.height() }, crop),
    );
    const exposed = surface.runPass('exposure', [blackPoint, gain, gamma], [cropped]);
    // Brightening amplifies noise, which would turn into lines.
    const denoised = smoothImage(exposed, [1, 0], 0.06 + 0.015 * (gain / gamma - 1));
    const orientation = smoothImage(surface.runPass('orientation', [], [denoised]), [1.5, 0], 100);
    const difference = surface.runPass('difference', [sigma], [denoised, orientation]);
    const fill = smoothImage(smoothImage(denoised, [1.5, 1.5], 0.11), [2.5, 0], 0.1);
    const drawing = surface
      .runPass('composite', [edgeThreshold], [fill, orientation, difference])
      .makeNonTextureImage();
    if (!drawing) throw new Error('Copying the drawing from the GPU failed');
    return drawing;
  } finally {
    surface.dispose();
  }
}
