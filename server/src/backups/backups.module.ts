import { Module } from '@nestjs/common';
import { LiveBackups } from './live-backups.ts';

@Module({ providers: [LiveBackups] })
export class BackupsModule {}
