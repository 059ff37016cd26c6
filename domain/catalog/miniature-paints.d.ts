// The package ships types, but its `exports` map does not expose them.
declare module 'miniature-paints' {
  export interface PaintColor {
    name: string;
    hex: string;
    manufacturer: string;
    set: string;
  }

  // Every other export is also one manufacturer's list.
  export const Pantone: PaintColor[];
  export const RAL: PaintColor[];
}
