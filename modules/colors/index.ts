export { ColorField } from './ColorField';
export { colorsSlice } from './colorsSlice';
export { Swatch } from './Swatch';
