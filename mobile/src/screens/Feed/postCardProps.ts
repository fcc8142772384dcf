import type { ReactNode } from 'react';

/** What the cards of members' posts and auto-posts have in common. */
export interface CommonPostCardProps {
  createdAt: string;
  /** Opens the post's thread. Undefined where the thread is already open. */
  onOpen?: () => void;
  menuButton?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}
