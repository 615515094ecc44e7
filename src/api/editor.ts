import {apiClient} from './client';
import type {Schemas} from './types';

export type ContentInput = Required<Omit<Schemas['ContentInput'], 'version'>>;
export type ContentKind = ContentInput['kind'];
export type ContentStatus = ContentInput['status'];
export type EditorContent = Schemas['EditorContent'];
export type EditorContentRow = Schemas['EditorContentRow'];

export async function fetchEditorContentList(): Promise<EditorContentRow[]> {
  return (await apiClient.get<Schemas['EditorContentList']>('/editor/content'))
    .data.items;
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
