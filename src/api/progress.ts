import {apiClient} from './client';
import type {Schemas} from './types';

export type Progress = Schemas['Progress'];
export type WeekSummary = Schemas['WeekSummary'];
export type ActivityDays = Schemas['ActivityDays'];
export type PastSession = Schemas['PastSession'];
export type FitnessCheck = Schemas['FitnessCheck'];
export type FitnessTestResult = Schemas['FitnessTestResult'];
export type FitnessTestResultInput = Schemas['FitnessTestResultInput'];
export type ReferenceTable = FitnessTestResult['referenceTable'];

/** A coach names the member; a member reads their own data. */
function getPathPrefix(memberId?: string): string {
  return memberId ? `/members/${memberId}` : '';
}

export async function fetchProgress(memberId?: string): Promise<Progress> {
  return (await apiClient.get(`${getPathPrefix(memberId)}/progress`)).data;
}

export async function fetchPastSessions(
  cursor: string | undefined,
  memberId?: string,
): Promise<Schemas['PastSessionPage']> {
  const path = `${getPathPrefix(memberId)}/session-logs`;
  return (await apiClient.get(path, {params: {cursor}})).data;
}

export async function saveFitnessTestResult(
  result: FitnessTestResultInput,
): Promise<void> {
  await apiClient.post('/fitness-test-results', result);
}
