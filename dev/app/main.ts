import { startInBrowser } from '../../app/web/start.ts';
import { LocalPushService } from './LocalPushService.ts';

const push = new LocalPushService();
Object.assign(window, { fakePush: push });
startInBrowser({ push });
