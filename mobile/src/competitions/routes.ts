import type { Href } from 'expo-router';

export const hubOf = (id: string) => `/competitions/${id}` as const satisfies Href;
export const liveControlOf = (id: string) => `/competitions/${id}/live` as const satisfies Href;
