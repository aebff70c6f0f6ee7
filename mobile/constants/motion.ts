export const motion = { layoutMs: 220, fadeMs: 180, curve: [0.33, 0, 0.2, 1], doubleTapMs: 400 } as const;
