export { expect } from '@playwright/test';

export { advancementView } from './advancementView';
export { apiFor } from './api';
export { VENUE_HOST } from './chromium';
export { admitProjector, LAPTOP, signIn } from './devices';
export { expectAccessible, test } from './fixtures';
export { projectorView } from './projectorView';
export { signInOnWebsite } from './website';
