import base from './playwright.config.js';

export default { ...base, testMatch: 'speed*.run.js', timeout: 3_600_000, workers: 1 };
