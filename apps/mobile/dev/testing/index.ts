export { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

export * from './deviceEvents';
export * from './fakeAudio';
export * from './fakeBackend';
export * from './fakeServices';
export * from './FakeWebSocket';
export * from './pixSamples';
export * from './render';
export * from './samples';
export * from './tabSamples';
