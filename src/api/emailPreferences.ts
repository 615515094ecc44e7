import {apiClient} from './client';
import type {Schemas} from './types';

export type EmailPreferences = Schemas['EmailPreferences'];

export async function fetchEmailPreferences(): Promise<EmailPreferences> {
  return (await apiClient.get('/email-preferences')).data;
}

export async function saveEmailPreferences(
  preferences: EmailPreferences,
): Promise<EmailPreferences> {
  return (await apiClient.put('/email-preferences', preferences)).data;
}
