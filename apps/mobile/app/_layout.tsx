export { RootLayout as default } from '@/features/navigation/RootLayout';
export { CrashView as ErrorBoundary } from '@/ui';
