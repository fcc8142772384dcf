import type { PollDraft } from '@rafters/contracts/feed';

/** Members are indexes into the demo league's `members`. 0 and 1 are the test logins. */
export interface ScriptedThread {
  /** Space-separated emojis, from the last member backwards. */
  reactions: string;
  comments?: [memberIndex: number, body: string, reactions?: string][];
}

export interface ScriptedPost extends ScriptedThread {
  hoursAgo: number;
  memberIndex: number;
  body: string;
  hasPhoto?: boolean;
  poll?: PollDraft;
  /** Option indexes, from the last member backwards. */
  votes?: number[];
}

export const DYNASTY_POSTS: ScriptedPost[] = [
  {
    hoursAgo: 150,
    memberIndex: 5,
    body: 'Proposal: any trade offered after midnight needs a witness.',
    poll: { options: ['Yes, for my own safety', 'No, that is when I do my best work'], durationHours: 72 },
    votes: [0, 1, 0, 0, 1, 0, 0, 1, 0],
    reactions: '😂 👍 😂',
  },
  {
    hoursAgo: 52,
    memberIndex: 4,
    body: "Trade block: everyone except my kicker, who is carrying this team.\n\nSerious offers only. Big Mike, that doesn't include you.",
    reactions: '😂 😂 🗑️ 👍',
    comments: [[7, 'Three bench guys for your best player is a serious offer.', '🗑️ 🗑️']],
  },
  {
    hoursAgo: 21,
    memberIndex: 2,
    body: 'Cleared a shelf and borrowed the trophy to check the fit. Just being practical.',
    hasPhoto: true,
    reactions: '🔥 🗑️ 😂 🔥 😮',
    comments: [
      [1, 'Saving this for December.', '👍 👍 😂'],
      [0, 'Please bring that back.'],
    ],
  },
  {
    hoursAgo: 9,
    memberIndex: 0,
    body: 'Last place punishment. Choose wisely.',
    poll: { options: ['24 hours in a diner', 'Open mic night', 'Retake the SAT'], durationHours: 7 * 24 },
    votes: [0, 1, 0, 0, 2, 1, 0],
    reactions: '😂 🔥 😂 😮',
    comments: [
      [6, 'Does each waffle still take an hour off?'],
      [0, 'Yes. Interesting that you are already asking.', '😂 😂 🔥 😂'],
    ],
  },
];

export const REDRAFT_POSTS: ScriptedPost[] = [
  {
    hoursAgo: 30,
    memberIndex: 0,
    body: 'Where are we drafting next season?',
    poll: { options: ['Conference room B', 'Anywhere but conference room B'] },
    votes: [1],
    reactions: '👍',
  },
];

/** For the results of the latest weeks, newest first. */
export const WEEK_THREADS: ScriptedThread[] = [
  {
    reactions: '🔥 😂 🔥 🔥 😂 🔥 😮',
    comments: [
      [6, 'I would like the bench award to be private, please.', '😂 😂 😂'],
      [8, 'Stat corrections come out Thursday. I have not conceded.'],
      [1, 'You say that every week.', '👍'],
      [8, 'And one week I will be right.'],
    ],
  },
  { reactions: '😮 🔥 👍 🔥', comments: [[8, 'That blowout should come with a content warning.', '😂']] },
];

/** For the latest trades, newest first. */
export const TRADE_THREADS: ScriptedThread[] = [
  {
    reactions: '🔥 😮 🔥 😂 🔥',
    comments: [
      [5, 'I offered you more than this. Twice.', '😂 😂'],
      [0, 'No vetoes in this league. You live with your choices.'],
      [2, 'Check the grades again in a year.'],
    ],
  },
  { reactions: '🗑️ 😂 🗑️', comments: [[4, 'Somehow you both lost.', '🔥 😂 🔥']] },
];
