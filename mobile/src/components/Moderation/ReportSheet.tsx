import { REPORT_REASONS, type ReportReason } from '@rafters/contracts/moderation';
import { useState, type ReactElement } from 'react';
import { useReportContentMutation } from '../../store/api/moderationApi';
import { RadioMark } from '../Input/RadioMark';
import { ListCard } from '../Layout/Card';
import { Row, RowText } from '../Layout/Row';
import { ConfirmActionSheet } from '../Sheet/ConfirmActionSheet';
import type { SheetControl } from '../Sheet/Sheet';
import { REPORT_REASON_LABELS, type ContentReference } from './moderationActions';

interface ReportSheetProps extends SheetControl {
  leagueId: string;
  content: ContentReference;
}

export function ReportSheet({ leagueId, content, ...sheetProps }: ReportSheetProps): ReactElement {
  const [reportContent] = useReportContentMutation();
  const [reason, setReason] = useState<ReportReason>(REPORT_REASONS[0]);

  return (
    <ConfirmActionSheet
      title={`Report this ${content.type}?`}
      message="Your commissioner will see it, with your name and your reason."
      actionLabel="Send report"
      successMessage="Reported to your commissioner"
      runMutation={() =>
        reportContent({ leagueId, contentType: content.type, contentId: content.id, reason })
      }
      {...sheetProps}
    >
      <ListCard>
        {REPORT_REASONS.map(option => (
          <Row
            key={option}
            role="radio"
            aria-checked={option === reason}
            isHighlighted={option === reason}
            haptic="selection"
            onPress={() => setReason(option)}
          >
            <RowText title={REPORT_REASON_LABELS[option]} />
            <RadioMark isChecked={option === reason} />
          </Row>
        ))}
      </ListCard>
    </ConfirmActionSheet>
  );
}
