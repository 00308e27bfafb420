import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import {
  newMovementSchema,
  newProductSchema,
  productEditSchema,
  stockCountSchema,
  type NewMovement,
  type NewProduct,
  type Product,
  type ProductEdit,
  type StockCount,
  type StockMovement,
} from '@santun/domain/inventory';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { ProductsService } from './products.service.ts';
import { StockService } from './stock.service.ts';

@Controller('products')
export class ProductsController {
  constructor(
    private readonly products: ProductsService,
    private readonly stock: StockService,
  ) {}

  @Get()
  @Allow('stock.read')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Product>> {
    return this.products.list(scope, query);
  }

  @Post()
  @Allow('stock.write')
  create(
    @Scope() scope: MemberScope,
    @Body({ schema: newProductSchema }) body: NewProduct,
  ): Promise<Product> {
    return this.products.create(scope, body);
  }

  @Get(':id')
  @Allow('stock.read')
  get(@Scope() scope: MemberScope, @PathId() id: string): Promise<Product> {
    return this.products.get(scope, id);
  }

  @Patch(':id')
  @Allow('stock.write')
  edit(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: productEditSchema }) body: ProductEdit,
  ): Promise<Product> {
    return this.products.edit(scope, id, body);
  }

  @Get(':id/movements')
  @Allow('stock.read')
  async history(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<StockMovement>> {
    await this.products.get(scope, id);
    return this.stock.history(scope, id, query);
  }

  @Post(':id/movements')
  @Allow('stock.write')
  move(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: newMovementSchema }) body: NewMovement,
  ): Promise<StockMovement> {
    return this.stock.move(scope, id, body);
  }

  @Post(':id/counts')
  @Allow('stock.write')
  count(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: stockCountSchema }) body: StockCount,
  ): Promise<StockMovement> {
    return this.stock.count(scope, id, body);
  }
}
