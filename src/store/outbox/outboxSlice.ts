import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface OutboxEntry<Payload = unknown> {
  id: string;
  operation: string;
  payload: Payload;
  createdAt: string;
  /** Why the server refused the entry, or null while it is waiting to be sent. */
  errorCode: string | null;
}

const initialState: OutboxEntry[] = [];

function setErrorCode(
  entries: OutboxEntry[],
  id: string,
  errorCode: string | null,
): OutboxEntry[] {
  return entries.map(entry =>
    entry.id === id ? {...entry, errorCode} : entry,
  );
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxEntryAdded: (
      entries,
      {payload: entry}: PayloadAction<OutboxEntry>,
    ) => [...entries, entry],
    outboxEntryRemoved: (entries, {payload: id}: PayloadAction<string>) =>
      entries.filter(entry => entry.id !== id),
    outboxEntryFailed: (
      entries,
      {payload}: PayloadAction<{id: string; errorCode: string}>,
    ) => setErrorCode(entries, payload.id, payload.errorCode),
    outboxEntryRetried: (entries, {payload: id}: PayloadAction<string>) =>
      setErrorCode(entries, id, null),
  },
});

export const {
  outboxEntryAdded,
  outboxEntryRemoved,
  outboxEntryFailed,
  outboxEntryRetried,
} = outboxSlice.actions;
