import { REACTION_EMOJIS, type Reaction, type ReactionEmoji } from '@rafters/contracts/threads';

export const REACTION_NAMES: Record<ReactionEmoji, string> = {
  '👍': 'Like',
  '❤️': 'Love',
  '😂': 'Laugh',
  '😮': 'Wow',
  '🔥': 'Fire',
  '🗑️': 'Trash',
};

/** Returns the emojis in use, in the picker's order, so that a chip does not move when its count changes. */
export function groupReactions(reactions: Reaction[]): { emoji: ReactionEmoji; userIds: string[] }[] {
  return REACTION_EMOJIS.map(emoji => ({
    emoji,
    userIds: reactions.filter(reaction => reaction.emoji === emoji).map(reaction => reaction.userId),
  })).filter(group => group.userIds.length > 0);
}
