// The browser's own elements, which keep react-native-svg (13 KB gzipped) out of the first download.
export const Circle = 'circle';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
