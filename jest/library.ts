import {navigationRef} from '../src/navigation/navigators';
import {pressByRole} from './accountActions';
import {apiMock} from './apiMock';
import {createContentItem, createProfile} from './factories';

const CATALOGUE_ETAG = 'W/"1"';

export function createSpaceItem(kind, overrides = {}) {
  return createContentItem({
    kind,
    disciplineId: null,
    spaceId: 'nutrition',
    durationSec: kind === 'audio' ? 90 : null,
    posture: null,
    ...overrides,
  });
}

/** Serves the catalogue, the profile and the entitlement. Each item can be opened. */
export function mockLibraryApi(
  items,
  {hasPremium = false, mediaVersion = 'version-1'} = {},
) {
  apiMock
    .onGet('/content')
    .reply(({headers}) =>
      headers['If-None-Match'] === CATALOGUE_ETAG
        ? [304]
        : [200, {items}, {etag: CATALOGUE_ETAG}],
    );
  apiMock.onGet('/profile').reply(200, createProfile());
  apiMock.onGet('/entitlement').reply(200, {
    active: hasPremium,
    productId: null,
    expiresAt: null,
  });
  for (const item of items) {
    apiMock.onGet(`/content/${item.id}`).reply(200, {
      ...item,
      body: '## Calcium\n- Milk',
      captions: null,
      transcript: 'Welcome to the podcast.',
      mediaKey: `/media/token/${item.id}`,
      mediaVersion,
    });
  }
}

export function openTab(name) {
  return pressByRole('tab', name);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
