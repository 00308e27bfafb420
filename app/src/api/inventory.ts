import type { Page } from '@santun/domain/core';
import type {
  CostedProduct,
  NewMovement,
  NewProduct,
  Product,
  ProductEdit,
  StockCount,
  StockMovement,
} from '@santun/domain/inventory';
import { api, byCursor, follows, refreshes } from './api.ts';
import { itemOf } from './itemOf.ts';
import type { Reading } from './reading.ts';

type ForProduct<Body> = Body & { productId: string };

export const {
  useProductsQuery,
  useAddProductMutation,
  useEditProductMutation,
  useMovementsInfiniteQuery,
  useMoveStockMutation,
  useCountStockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    products: build.query<Product[], void>({
      query: () => ({ url: '/products', allPages: true }),
      providesTags: follows('products'),
    }),
    addProduct: build.mutation<CostedProduct, NewProduct>({
      query: data => ({ method: 'POST', url: '/products', data }),
      invalidatesTags: refreshes('products'),
    }),
    editProduct: build.mutation<CostedProduct, ProductEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/products/${id}`,
        data,
      }),
      invalidatesTags: refreshes('products'),
    }),
    movements: build.infiniteQuery<Page<StockMovement>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: productId, pageParam: cursor }) => ({
        url: `/products/${productId}/movements`,
        params: { cursor },
      }),
      providesTags: (_pages, _failure, id) => follows('products', id),
    }),
    moveStock: build.mutation<StockMovement, ForProduct<NewMovement>>({
      query: ({ productId, ...data }) => ({
        method: 'POST',
        url: `/products/${productId}/movements`,
        data,
      }),
      invalidatesTags: refreshes('products'),
    }),
    countStock: build.mutation<StockMovement, ForProduct<StockCount>>({
      query: ({ productId, ...data }) => ({
        method: 'POST',
        url: `/products/${productId}/counts`,
        data,
      }),
      invalidatesTags: refreshes('products'),
    }),
  }),
});

export function useProduct(id: string): Reading<Product | null> {
  return itemOf<Product>(useProductsQuery(), id);
}
