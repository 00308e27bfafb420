export * from './product.ts';
export * from './schemas.ts';
export * from './search.ts';
export * from './stock.ts';
