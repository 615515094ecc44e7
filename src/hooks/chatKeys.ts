export const chatKeys = {
  all: ['chat'],
  thread: (threadId: string) => ['chat', threadId],
  messages: (threadId: string) => ['chat', threadId, 'messages'],
  emailPreferences: ['emailPreferences'],
} as const;
