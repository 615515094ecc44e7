import {apiClient} from './client';
import type {ContentItem} from './content';
import type {Schemas} from './types';

export type Programme = Schemas['Programme'];
export type PlannedSession = Schemas['PlannedSession'];
export type CareState = Schemas['CareState'];
export type LevelOffer = Schemas['LevelOffer'];
export type LevelDecision = Schemas['LevelDecision'];
export type FollowUpAnswer = Schemas['FollowUpInput']['answer'];
export type FollowUpInput = {flagId: string; answer: FollowUpAnswer};

/** Returns the week of `weekStart`, or the current week. */
export async function fetchProgramme(weekStart?: string): Promise<Programme> {
  return (await apiClient.get('/programme', {params: {weekStart}})).data;
}

export async function setSessionSkipped(
  sessionId: string,
  isSkipped: boolean,
): Promise<Programme> {
  const method = isSkipped ? 'put' : 'delete';
  return (await apiClient[method](`/sessions/${sessionId}/skip`)).data;
}

export async function fetchGentlerAlternative(
  contentId: string,
  plannedSessionId?: string,
): Promise<ContentItem | null> {
  const response = await apiClient.get<Schemas['GentlerAlternative']>(
    `/content/${contentId}/gentler-alternative`,
    {params: {plannedSessionId}},
  );
  return response.data.content;
}

export async function swapSession(
  sessionId: string,
  contentId: string,
): Promise<Programme> {
  return (await apiClient.post(`/sessions/${sessionId}/swap`, {contentId}))
    .data;
}

export async function answerLevelOffer(
  decision: LevelDecision,
): Promise<Programme> {
  return (await apiClient.post('/programme/level-decision', decision)).data;
}

export async function answerFollowUp({
  flagId,
  answer,
}: FollowUpInput): Promise<void> {
  await apiClient.put(`/pain-flags/${flagId}/follow-up`, {answer});
}

export async function markResolutionsSeen(): Promise<void> {
  await apiClient.post('/pain-flags/resolutions-seen');
}
