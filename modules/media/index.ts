export { AccessDenied } from './AccessDenied';
export { mediaFeature } from './mediaFeature';
