export { expect } from '@playwright/test';

export * from './actions';
export * from './api';
export * from './assistant';
export * from './browser';
export * from './cards';
export { test } from './fixtures';
export * from './history';
export * from './onboarding';
export * from './payments';
export * from './pix';
export * from './schedules';
export * from './tabs';
