import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AttachmentScreen } from './Attachment.tsx';
import { KIND_GLYPHS } from './kinds.ts';
import { NewClaimScreen } from './NewClaimScreen.tsx';
import { NewStockRequestScreen } from './NewStockRequestScreen.tsx';
import { ClaimsScreen, StockRequestsScreen } from './OwnRequestsScreen.tsx';
import { RequestScreen } from './RequestScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Claims: undefined;
    NewClaim: undefined;
    StockRequests: undefined;
    NewStockRequest: { productId?: string } | undefined;
    Request: { id: string };
    RequestAttachment: { id: string };
  }
}

const access = 'own.work';

export const requests: Area = {
  routes: {
    Claims: { component: ClaimsScreen, path: 'claims', access },
    NewClaim: { component: NewClaimScreen, path: 'claims/new', access },
    StockRequests: {
      component: StockRequestsScreen,
      path: 'stock-requests',
      access,
    },
    NewStockRequest: {
      component: NewStockRequestScreen,
      path: 'stock-requests/new',
      access,
    },
    Request: { component: RequestScreen, path: 'requests/:id', access },
    RequestAttachment: {
      component: AttachmentScreen,
      path: 'requests/:id/attachment',
      access,
    },
  },
  menu: [
    {
      group: 'work',
      label: 'requests.own.claim.title',
      glyph: KIND_GLYPHS.claim,
      permission: access,
      open: () => rootNavigation.navigate('Claims'),
    },
    {
      group: 'work',
      label: 'requests.own.stock.title',
      glyph: KIND_GLYPHS.stock,
      permission: access,
      open: () => rootNavigation.navigate('StockRequests'),
    },
  ],
  quickActions: [
    {
      label: 'requests.own.claim.add',
      glyph: KIND_GLYPHS.claim,
      permission: access,
      open: () => rootNavigation.navigate('NewClaim'),
    },
  ],
};
