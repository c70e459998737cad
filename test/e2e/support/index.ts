export { expect } from '@playwright/test';
export { test } from './fixtures';
export { inBothThemes, snap } from './snap';
