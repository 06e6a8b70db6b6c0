export { AppRoot as default } from '@/app-root';
export { CrashScreen as ErrorBoundary } from '@/core/navigation/crash-screen';

/** A link opens its screen on top of the pager, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };
