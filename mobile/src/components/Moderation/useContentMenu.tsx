import type { League } from '@rafters/contracts/leagues';
import { useCallback, useState, type ReactNode } from 'react';
import { ContentMenu } from './ContentMenu';
import type { ContentReference } from './moderationActions';

interface ContentMenuControl {
  /** A stable function, so that rows can be memoized. */
  openMenu: (content: ContentReference) => void;
  /** Render it once, beside the list. */
  menu: ReactNode;
}

/** One moderation menu for all the rows of a list. `renderHeader` adds content above the actions. */
export function useContentMenu(
  league: League,
  renderHeader?: (content: ContentReference, closeMenu: () => void) => ReactNode,
): ContentMenuControl {
  // The content outlives `isOpen`, because the confirmations open after the menu has closed.
  const [content, setContent] = useState<ContentReference>();
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = useCallback((selectedContent: ContentReference) => {
    setContent(selectedContent);
    setIsOpen(true);
  }, []);
  const closeMenu = (): void => setIsOpen(false);

  return {
    openMenu,
    menu: content && (
      <ContentMenu league={league} content={content} isOpen={isOpen} onClose={closeMenu}>
        {renderHeader?.(content, closeMenu)}
      </ContentMenu>
    ),
  };
}
