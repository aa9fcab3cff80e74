import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE = 1600;
const JPEG_QUALITY = 0.8;

/** Saves an upright JPEG copy whose longer side is at most `MAX_SIDE`, and returns its URI. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The camera may report the size before rotation, so it is read from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE) {
    context.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A full-size bitmap is tens of megabytes that the garbage collector does not see.
  [original, image, context].forEach((sharedObject) => sharedObject.release());
  return file.uri;
}
