/** In pixels, with y increasing downwards. */
export type Point = [x: number, y: number];
export type Box = [left: number, top: number, right: number, bottom: number];
export type Size = [width: number, height: number];
