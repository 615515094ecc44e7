import {apiClient} from './client';
import type {Schemas} from './types';

export type Entitlement = Schemas['Entitlement'];

export async function fetchEntitlement(): Promise<Entitlement> {
  return (await apiClient.get('/entitlement')).data;
}

export async function syncEntitlement(
  receipt: Schemas['PurchaseReceipt'],
): Promise<Entitlement> {
  return (await apiClient.post('/entitlement/sync', receipt)).data;
}
