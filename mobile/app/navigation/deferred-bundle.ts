// Load this module only through `import()`. A static import moves all of it into the browser's entry bundle.
export { LockedDraftScreen } from '@/app/auth/LockedDraftScreen';
export { FeatureScreen } from './FeatureScreen';
