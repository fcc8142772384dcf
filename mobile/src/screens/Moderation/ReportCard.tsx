import type { League } from '@rafters/contracts/leagues';
import type { ReportedContent } from '@rafters/contracts/moderation';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { REPORT_REASON_LABELS } from '../../components/Moderation/moderationActions';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { InlineIconButton } from '../../components/Thread/InlineIconButton';
import { useDismissReportsMutation } from '../../store/api/moderationApi';
import { useResultToast } from '../../store/useResultToast';
import { getMemberIdentity } from '../../utils/members';
import { MemberPostCard } from '../Feed/MemberPostCard';

interface ReportCardProps {
  league: League;
  content: ReportedContent;
  onRemove: () => void;
  onOpenMenu: () => void;
}

export function ReportCard({ league, content, onRemove, onOpenMenu }: ReportCardProps): ReactElement {
  const { id, type, authorId, body, image, createdAt, reports } = content;
  const showResult = useResultToast();
  const [dismissReports, dismissal] = useDismissReportsMutation();

  return (
    <MemberPostCard
      league={league}
      authorId={authorId}
      createdAt={createdAt}
      body={body}
      image={image}
      menuButton={<InlineIconButton icon={Ellipsis} label="More options" onPress={onOpenMenu} />}
    >
      <View className="gap-2 rounded-control border border-negativeOutline bg-negativeTint px-3 py-2.5">
        {reports.map(({ reporterId, reason }) => (
          <View key={reporterId} className="flex-row items-center gap-2.5">
            <Icon icon={Flag} size={16} color="negative" />
            <View className="flex-1">
              <AppText variant="control" color="negative">
                {REPORT_REASON_LABELS[reason]}
              </AppText>
              <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
                Reported by {getMemberIdentity(league, reporterId).name}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          size="small"
          variant="secondary"
          label={`Keep ${type}`}
          isLoading={dismissal.isLoading}
          onPress={() =>
            showResult(dismissReports({ leagueId: league.id, contentId: id }), 'Report dismissed')
          }
        />
        <Button size="small" variant="destructive" label={`Remove ${type}`} onPress={onRemove} />
      </View>
    </MemberPostCard>
  );
}
