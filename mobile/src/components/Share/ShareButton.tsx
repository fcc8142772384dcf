import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../Button/IconButton';
import { ShareSheet, type ShareContent } from './ShareSheet';

/** A header button that opens a `ShareSheet`. */
export function ShareButton(content: ShareContent): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={content.title} onPress={() => setIsOpen(true)} />
      <ShareSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...content} />
    </>
  );
}
