import { Module } from '@nestjs/common';
import { CentresModule } from '../centres/centres.module.ts';
import { AttemptsService } from './attempts.service.ts';
import { AuthController } from './auth.controller.ts';
import { InstallationController } from './installation.controller.ts';
import { MeController } from './me.controller.ts';
import { PasswordsService } from './passwords.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SetupService } from './setup.service.ts';

@Module({
  imports: [CentresModule],
  controllers: [AuthController, InstallationController, MeController],
  providers: [AttemptsService, PasswordsService, SessionsService, SetupService],
})
export class AccountsModule {}
