import Heart from 'lucide-react-native/icons/heart';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/Layout/Card';
import { Row, RowText } from '../../components/Layout/Row';
import { Icon } from '../../components/Text/Icon';

const BENEFITS = [
  {
    icon: Sparkles,
    title: 'A gold ring on your avatar',
    subtitle: 'In the feed and chat of all your leagues',
  },
  { icon: Heart, title: 'You keep the lights on', subtitle: 'Rafters has no ads' },
  { icon: Scale, title: 'No competitive edge', subtitle: 'Every feature is free for everyone' },
];

export function SupporterBenefits(): ReactElement {
  return (
    <ListCard>
      {BENEFITS.map(({ icon, title, subtitle }) => (
        <Row key={title}>
          <Icon icon={icon} color="highlightText" />
          <RowText title={title} subtitle={subtitle} />
        </Row>
      ))}
    </ListCard>
  );
}
