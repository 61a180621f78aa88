export { ColorField } from './ColorField';
export { Swatch } from './Swatch';
