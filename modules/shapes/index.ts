export { DashField } from './DashField';
export { HoldSwitch } from './HoldSwitch';
export { shapesFeature } from './shapesFeature';
export { selectShapes, shapesSlice } from './shapesSlice';
