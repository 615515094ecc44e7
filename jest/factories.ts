import {v4 as generateUuid} from 'uuid';
import type {AuthSession, User} from '../src/api/auth';
import type {ContentItem} from '../src/api/content';
import type {Profile} from '../src/api/profile';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: generateUuid(),
    email: 'ann@example.com',
    displayName: 'Ann Lee',
    role: 'member',
    threadId: generateUuid(),
    hasProfile: true,
    ...overrides,
  };
}

export function createAuthSession(user = createUser()): AuthSession {
  return {
    accessToken: `access-${user.id}`,
    refreshToken: `refresh-${user.id}`,
    user,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    displayName: 'Ann Lee',
    birthYear: 1958,
    level: 'beginner',
    conditions: ['knee'],
    goals: ['better-balance'],
    availableDays: [1, 3, 5],
    sessionMinutes: 20,
    textScale: 'normal',
    timeZone: 'Europe/Paris',
    medicalClearance: false,
    updatedAt: '2027-01-04T09:00:00+00:00',
    ...overrides,
  };
}

export function createContentItem(
  overrides: Partial<ContentItem> = {},
): ContentItem {
  return {
    id: generateUuid(),
    kind: 'video',
    title: 'Steady on your feet',
    summary: '',
    posterUrl: null,
    durationSec: 600,
    pageCount: null,
    disciplineId: 'balance',
    spaceId: null,
    level: 'beginner',
    contraindications: [],
    equipment: [],
    posture: 'standing',
    floorWork: false,
    premium: false,
    isNew: false,
    publishedAt: '2026-06-01T09:00:00+00:00',
    ...overrides,
  };
}
