export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** A rectangle in pixels. `x` and `y` are its top left corner. */
export type Box = Point & Size;

export function scaleBox({ x, y, width, height }: Box, scale: number): Box {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

export function isBoxInside({ x, y, width, height }: Box, imageSize: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= imageSize.width && y + height <= imageSize.height;
}
