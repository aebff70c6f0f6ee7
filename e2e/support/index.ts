export { expect } from '@playwright/test';

export { advancementView } from './advancementView';
export { apiFor, openLink, registerOrganizer } from './api';
export { VENUE_HOST } from './chromium';
export { admitProjector, LAPTOP, PHONE, signIn } from './devices';
export { expectAccessible, test } from './fixtures';
export { projectorView } from './projectorView';
export { marksFor } from './seed';
export { signInOnWebsite } from './website';
