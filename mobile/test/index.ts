export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
export * from './openApp';
export * from './standIns/account';
export * from './standIns/server';
