import { Global, Module } from '@nestjs/common';
import { AcknowledgementsService } from './acknowledgements.service.ts';
import { AlertsController } from './alerts.controller.ts';
import { AlertsService } from './alerts.service.ts';
import { DeliveryService } from './delivery.service.ts';
import { EscalationService } from './escalation.service.ts';
import { InboxService } from './inbox.service.ts';
import { PreferencesService } from './preferences.service.ts';
import { PresenceService } from './presence.service.ts';
import { PushTokenController } from './push-token.controller.ts';

@Global()
@Module({
  controllers: [AlertsController, PushTokenController],
  providers: [
    AcknowledgementsService,
    AlertsService,
    DeliveryService,
    EscalationService,
    InboxService,
    PreferencesService,
    PresenceService,
  ],
  exports: [AlertsService],
})
export class AlertsModule {}
