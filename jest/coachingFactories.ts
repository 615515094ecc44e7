import {v4 as generateUuid} from 'uuid';
import type {Message, Thread} from '../src/api/chat';
import type {MemberDetail, MemberFlag} from '../src/api/coach';
import {apiMock} from './apiMock';
import {createProfile} from './factories';

export function createPage<Item>(items: Item[], nextCursor = null) {
  return {items, nextCursor};
}

export function createMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: generateUuid(),
    threadId: generateUuid(),
    senderId: generateUuid(),
    senderName: overrides.isFromCoach ? 'Priya Shah' : 'Ann Lee',
    isFromCoach: false,
    text: 'Hello',
    sentAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

export function createMemberFlag(
  overrides: Partial<MemberFlag> = {},
): MemberFlag {
  return {
    id: generateUuid(),
    memberId: generateUuid(),
    memberName: 'Ann Lee',
    kind: 'pain',
    pain: 8,
    painArea: 'knee',
    contentId: generateUuid(),
    contentTitle: 'Freer hips',
    createdAt: new Date().toISOString(),
    openedAt: new Date().toISOString(),
    followUpAnswer: null,
    resolvedAt: null,
    resolvedByName: null,
    resolutionNote: null,
    ...overrides,
  };
}

export function createMemberDetail(
  overrides: Partial<MemberDetail> = {},
): MemberDetail {
  return {
    id: generateUuid(),
    threadId: generateUuid(),
    profile: createProfile(),
    completedSessionCount: 18,
    flags: [],
    ...overrides,
  };
}

/** Answers one thread's routes from `messages`, which is oldest first. */
export class FakeThreadApi {
  readonly path: string;
  messages: Message[] = [];
  /** Returns the status with which to refuse a message, or nothing to store it. */
  refuseMessage: (text: string) => number | undefined = () => undefined;

  constructor(readonly threadId: string) {
    this.path = `/threads/${threadId}`;
    apiMock.onGet(this.path).reply(() => [200, this.getThread()]);
    apiMock
      .onGet(`${this.path}/messages`)
      .reply(() => [200, createPage([...this.messages].reverse())]);
    apiMock.onPost(`${this.path}/messages`).reply(({data}) => {
      const body = JSON.parse(data);
      const status = this.refuseMessage(body.text);
      return status ? [status] : [201, this.addMessage(body)];
    });
    apiMock.onPost(`${this.path}/read`).reply(() => {
      const readAt = new Date().toISOString();
      this.messages = this.messages.map(message => ({...message, readAt}));
      return [204];
    });
  }

  addMessage(overrides: Partial<Message>): Message {
    const message = createMessage({threadId: this.threadId, ...overrides});
    this.messages.push(message);
    return message;
  }

  private getThread(): Thread {
    const lastMessage = this.messages.at(-1);
    return {
      id: this.threadId,
      memberId: 'member-id',
      memberName: 'Ann Lee',
      lastMessageAt: lastMessage?.sentAt ?? null,
      awaitingCoach: lastMessage?.isFromCoach === false,
      unreadCount: this.messages.filter(
        ({isFromCoach, readAt}) => isFromCoach && !readAt,
      ).length,
      hasOpenFlag: false,
      coachNames: ['Priya Shah'],
    };
  }
}
