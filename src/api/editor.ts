import {apiClient} from './client';
import type {paths} from './schema';
import type {Schemas} from './types';

export type ContentInput = Required<Omit<Schemas['ContentInput'], 'version'>>;
export type ContentKind = ContentInput['kind'];
export type ContentStatus = ContentInput['status'];
export type EditorContent = Schemas['EditorContent'];
export type EditorContentRow = Schemas['EditorContentRow'];
export type EditorContentPage = Schemas['EditorContentPage'];
type ListQuery = NonNullable<
  paths['/editor/content']['get']['parameters']['query']
>;
export type ListStatus = NonNullable<ListQuery['status']>;

export interface ContentFilters {
  search: string;
  status: ListStatus | null;
  kind: ContentKind | null;
}

export async function fetchEditorContentPage(
  filters: ContentFilters,
  cursor?: string,
): Promise<EditorContentPage> {
  return (
    await apiClient.get('/editor/content', {params: {...filters, cursor}})
  ).data;
}

export async function fetchEditorContent(
  contentId: string,
): Promise<EditorContent> {
  return (await apiClient.get(`/editor/content/${contentId}`)).data;
}

/** Rejects with `edit_conflict` unless `version` is the stored version, or 0 for a new item. */
export async function saveEditorContent(
  contentId: string,
  version: number,
  input: ContentInput,
): Promise<EditorContent> {
  return (
    await apiClient.put(`/editor/content/${contentId}`, {...input, version})
  ).data;
}
