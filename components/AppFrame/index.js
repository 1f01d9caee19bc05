export { CrashBoundary } from './CrashBoundary';
export { FullScreenMessage } from './FullScreenMessage';
export { SignedOutPage } from './SignedOutPage';
export { ThemeRoot } from './ThemeRoot';
