import { Module } from '@nestjs/common';
import { LowStockService } from './low-stock.service.ts';
import { ProductsController } from './products.controller.ts';
import { ProductsService } from './products.service.ts';
import { StockService } from './stock.service.ts';

@Module({
  controllers: [ProductsController],
  providers: [LowStockService, ProductsService, StockService],
  exports: [LowStockService, ProductsService, StockService],
})
export class InventoryModule {}
