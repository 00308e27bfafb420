import { Controller, Get } from '@nestjs/common';
import type { Home } from '@santun/domain/home';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { HomeService } from './home.service.ts';

@Controller('home')
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Get()
  @Allow('own.work')
  read(@Scope() scope: MemberScope): Promise<Home> {
    return this.home.read(scope);
  }
}
