import base from './playwright.config.js';

export default { ...base, testMatch: 'speed.run.js', timeout: 1_800_000, workers: 1 };
