import { Module } from '@nestjs/common';
import { CentresModule } from '../centres/centres.module.ts';
import { AttemptsService } from './attempts.service.ts';
import { AuthController } from './auth.controller.ts';
import { InstallationController } from './installation.controller.ts';
import { MeController } from './me.controller.ts';
import { PasswordsService } from './passwords.service.ts';
import { ResetsController } from './resets.controller.ts';
import { ResetsService } from './resets.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SetupService } from './setup.service.ts';

@Module({
  imports: [CentresModule],
  controllers: [
    AuthController,
    InstallationController,
    MeController,
    ResetsController,
  ],
  providers: [
    AttemptsService,
    PasswordsService,
    ResetsService,
    SessionsService,
    SetupService,
  ],
  exports: [AttemptsService, PasswordsService, SessionsService],
})
export class AccountsModule {}
