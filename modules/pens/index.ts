export { pensFeature } from './pensFeature';
export { pensSlice } from './pensSlice';
export { usePenTool } from './usePenTool';
