import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useRemoveContentMutation } from '../../store/api/moderationApi';
import { ConfirmActionSheet } from '../Sheet/ConfirmActionSheet';
import type { SheetControl } from '../Sheet/Sheet';
import type { ContentReference } from './moderationActions';

interface RemoveContentSheetProps extends SheetControl {
  leagueId: string;
  content: ContentReference;
  /** Authors read "Delete", and the commissioner "Remove". */
  isOwn?: boolean;
}

export function RemoveContentSheet({
  leagueId,
  content: { type, id },
  isOwn,
  ...sheetProps
}: RemoveContentSheetProps): ReactElement {
  const [removeContent] = useRemoveContentMutation();
  const verb = isOwn ? 'Delete' : 'Remove';

  return (
    <ConfirmActionSheet
      title={`${verb} this ${type}?`}
      message="Everyone will see “Removed” in its place. This can't be undone."
      actionLabel={verb}
      successMessage={`${capitalize(type)} ${isOwn ? 'deleted' : 'removed'}`}
      runMutation={() => removeContent({ leagueId, type, id })}
      {...sheetProps}
    />
  );
}
