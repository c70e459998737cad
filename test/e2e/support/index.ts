export { expect } from '@playwright/test';
export { test } from './fixtures';
export { show } from './show';
export { inBothThemes, snap } from './snap';
