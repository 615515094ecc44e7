import {v4 as generateUuid} from 'uuid';
import type {
  EditorContent,
  EditorContentPage,
  EditorContentRow,
} from '../src/api/editor';
import type {MediaAsset} from '../src/api/media';
import {createContentItem} from './factories';

export function createMediaAsset(
  overrides: Partial<MediaAsset> = {},
): MediaAsset {
  return {
    key: generateUuid(),
    kind: 'video',
    status: 'ready',
    errorCode: null,
    fileName: 'salsa.mp4',
    durationSec: 600,
    pageCount: null,
    width: null,
    height: null,
    url: '/media/token/index.m3u8',
    posterUrl: null,
    ...overrides,
  };
}

function createEditorContentRow(
  overrides: Partial<EditorContentRow> = {},
): EditorContentRow {
  return {
    ...createContentItem(),
    status: 'published',
    pendingMediaStatus: null,
    hasCaptions: true,
    hasTranscript: true,
    ...overrides,
  };
}

export function createEditorContentPage(
  rows: Partial<EditorContentRow>[],
  overrides: Partial<EditorContentPage> = {},
): EditorContentPage {
  return {
    items: rows.map(row => createEditorContentRow(row)),
    nextCursor: null,
    totalCount: rows.length,
    hasProcessingMedia: false,
    ...overrides,
  };
}

export function createEditorContent(
  overrides: Partial<EditorContent> = {},
): EditorContent {
  return {
    ...createContentItem(),
    version: 3,
    status: 'published',
    body: null,
    captions: null,
    transcript: null,
    media: createMediaAsset(),
    pendingMedia: null,
    poster: null,
    ...overrides,
  };
}
