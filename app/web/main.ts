import { startInBrowser } from './start.ts';

startInBrowser({});
