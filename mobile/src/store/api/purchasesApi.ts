import type { Purchases, Receipt } from '@rafters/contracts/purchases';
import { noop } from 'es-toolkit';
import { UNEXPECTED_FAILURE } from '../../services/apiFailure';
import type { Product } from '../../services/billing';
import type { StoreDependencies } from '../types';
import { api } from './api';

export const purchasesApi = api.injectEndpoints({
  endpoints: build => ({
    /** Reads the phone's store, not the server. */
    listProducts: build.query<Product[], void>({
      async queryFn(_argument, { extra }) {
        try {
          return { data: await (extra as StoreDependencies).services.billing.products() };
        } catch {
          return { error: UNEXPECTED_FAILURE };
        }
      },
    }),
    getPurchases: build.query<Purchases, void>({ query: () => ({ url: '/me/purchases' }) }),
    submitReceipt: build.mutation<Purchases, Receipt>({
      query: body => ({ url: '/me/purchases', method: 'POST', body }),
      async onQueryStarted(_receipt, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(noop);
        if (result) dispatch(purchasesApi.util.updateQueryData('getPurchases', undefined, () => result.data));
      },
    }),
  }),
});

export const { useListProductsQuery, useGetPurchasesQuery, useSubmitReceiptMutation } = purchasesApi;
