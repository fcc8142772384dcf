import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';

export function NoSchedule({ year }: { year: number }): ReactElement {
  return (
    <EmptyState
      icon={CalendarClock}
      title={`The ${year} contest is ready`}
      message="Picks open once the NFL publishes its schedule, usually in May."
    />
  );
}
