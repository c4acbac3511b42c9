export { CrashScreen as ErrorBoundary } from '../phone/shell/CrashScreen';
export { RootLayout as default } from '../phone/shell/RootLayout';
