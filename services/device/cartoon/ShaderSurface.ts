import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkRect,
  type SkRuntimeEffect,
  type SkSurface,
} from '@shopify/react-native-skia';

import { SHADER_SOURCES, type ShaderName } from './shaderSources';

const effects = new Map<ShaderName, SkRuntimeEffect>();

function getEffect(name: ShaderName): SkRuntimeEffect {
  const effect = effects.get(name) ?? Skia.RuntimeEffect.Make(SHADER_SOURCES[name]);
  if (!effect) throw new Error(`Compiling the shader ${name} failed`);
  effects.set(name, effect);
  return effect;
}

/** A square GPU surface that runs shader passes. Its images are valid until `dispose`. */
export class ShaderSurface {
  private readonly surface: SkSurface;
  /** The garbage collector does not see the size of a texture, so these are released explicitly. */
  private readonly resources: { dispose(): void }[] = [];

  constructor(private readonly size: number) {
    const surface = Skia.Surface.MakeOffscreen(size, size);
    if (!surface) throw new Error(`Creating a surface of size ${size} failed`);
    this.surface = surface;
  }

  /** Scales `sourceRect` of `image` to the whole surface. */
  drawImage(image: SkImage, sourceRect: SkRect): SkImage {
    const targetRect = Skia.XYWHRect(0, 0, this.size, this.size);
    this.surface
      .getCanvas()
      .drawImageRectOptions(
        image,
        sourceRect,
        targetRect,
        FilterMode.Linear,
        MipmapMode.Linear,
        Skia.Paint(),
      );
    return this.takeSnapshot();
  }

  /** `uniforms` and `inputs` are in the order of their declaration in the shader. */
  runPass(name: ShaderName, uniforms: number[], inputs: SkImage[]): SkImage {
    const children = inputs.map((input) =>
      input.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
    );
    const shader = getEffect(name).makeShaderWithChildren(uniforms, children);
    const paint = Skia.Paint();
    paint.setShader(shader);
    this.surface.getCanvas().drawPaint(paint);
    this.resources.push(...children, shader, paint);
    return this.takeSnapshot();
  }

  dispose(): void {
    this.resources.forEach((resource) => resource.dispose());
    this.surface.dispose();
  }

  private takeSnapshot(): SkImage {
    this.surface.flush();
    const image = this.surface.makeImageSnapshot();
    this.resources.push(image);
    return image;
  }
}
