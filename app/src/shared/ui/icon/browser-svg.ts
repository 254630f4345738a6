// Takes the place of react-native-svg on the web (see metro.config.js), which has these built in.
export const Svg = "svg";
export const Circle = "circle";
export const Ellipse = "ellipse";
export const G = "g";
export const Line = "line";
export const Path = "path";
export const Polygon = "polygon";
export const Polyline = "polyline";
export const Rect = "rect";
