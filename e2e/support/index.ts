export { expect } from '@playwright/test';

export { apiFor, openLink, registerOrganizer } from './api';
export { VENUE_HOST } from './chromium';
export { admitProjector, LAPTOP, PHONE, signIn } from './devices';
export { expectAccessible, test } from './fixtures';
export { marksFor } from './seed';
