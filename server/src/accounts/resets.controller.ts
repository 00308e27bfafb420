import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  resetCodeSchema,
  resetRequestSchema,
  resetSchema,
  type Reset,
  type ResetCode,
  type ResetGrant,
  type ResetRequest,
} from '@santun/domain/accounts';
import { Public } from '../access/policy.ts';
import { ResetsService } from './resets.service.ts';

@Controller('auth/reset')
export class ResetsController {
  constructor(private readonly resets: ResetsService) {}

  @Post()
  @HttpCode(204)
  @Public()
  sendCode(
    @Body({ schema: resetRequestSchema }) body: ResetRequest,
    @Ip() network: string,
  ): Promise<void> {
    return this.resets.sendCode(body.email, network);
  }

  @Post('verify')
  @HttpCode(200)
  @Public()
  verify(
    @Body({ schema: resetCodeSchema }) body: ResetCode,
    @Ip() network: string,
  ): Promise<ResetGrant> {
    return this.resets.verify(body, network);
  }

  @Post('complete')
  @HttpCode(204)
  @Public()
  complete(@Body({ schema: resetSchema }) body: Reset): Promise<void> {
    return this.resets.complete(body);
  }
}
