import type {StoreAccountStorage} from '../../dev/purchases/FakePurchases';

export class InMemoryAccountStorage implements StoreAccountStorage {
  private value: string | null = null;

  async load() {
    return this.value;
  }

  async save(value: string) {
    this.value = value;
  }
}
