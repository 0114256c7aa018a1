import base from './playwright.config.js';

export default { ...base, testMatch: 'screenshots.run.js', timeout: 900_000 };
