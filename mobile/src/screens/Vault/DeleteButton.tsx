import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';

interface DeleteButtonProps {
  /** Such as "moment". */
  subject: string;
  /** What is deleted with it. */
  message: string;
  mutation: { isLoading: boolean; error?: unknown };
  onConfirm: () => void;
}

/** A header button that deletes after a confirmation. */
export function DeleteButton({ subject, message, mutation, onConfirm }: DeleteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={`Delete ${subject}`} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Delete this ${subject}?`}
        message={message}
        error={mutation.error}
        action={{ label: 'Delete', isLoading: mutation.isLoading, onPress: onConfirm }}
      />
    </>
  );
}
