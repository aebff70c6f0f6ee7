import type { StateStorage } from 'zustand/middleware';

export const secretStorage: StateStorage = localStorage;
