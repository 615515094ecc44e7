import {apiClient} from './client';
import type {Schemas} from './types';

export type ContentItem = Schemas['ContentItem'];
export type ContentDetail = Schemas['ContentDetail'];
export type DisciplineId = NonNullable<ContentItem['disciplineId']>;
export type SpaceId = NonNullable<ContentItem['spaceId']>;
export type Level = ContentItem['level'];
export type Catalogue = Schemas['Catalogue'] & {etag: string};

/** Returns `cachedCatalogue` itself if the server reports that it is unchanged. */
export async function fetchCatalogue(
  cachedCatalogue?: Catalogue,
): Promise<Catalogue> {
  const response = await apiClient.get<Schemas['Catalogue']>('/content', {
    headers: {'If-None-Match': cachedCatalogue?.etag},
    validateStatus: status => status === 200 || status === 304,
  });
  return response.status === 304 && cachedCatalogue
    ? cachedCatalogue
    : {items: response.data.items, etag: response.headers.etag};
}

export async function fetchContentDetail(
  contentId: string,
): Promise<ContentDetail> {
  return (await apiClient.get(`/content/${contentId}`)).data;
}
