import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useGetVaultTradesQuery } from '../../store/api/vaultApi';
import { PinTradeSheet } from './Trades/PinTradeSheet';

/** A header button that pins a trade to the Vault, or edits its pin. Only the commissioner has it. */
export function PinTradeButton({
  leagueId,
  tradeId,
}: {
  leagueId: string;
  tradeId: string;
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const isCommissioner = useCachedLeague(leagueId)?.role === 'commissioner';
  const { currentData } = useGetVaultTradesQuery({ leagueId }, { skip: !isCommissioner });
  if (!isCommissioner) return null;

  const pinnedTrade = currentData?.pinned.find(({ trade }) => trade.id === tradeId);
  return (
    <>
      <IconButton
        icon={pinnedTrade ? PinOff : Pin}
        label={pinnedTrade ? 'Edit pin' : 'Pin to the Vault'}
        onPress={() => setIsOpen(true)}
      />
      <PinTradeSheet
        leagueId={leagueId}
        tradeId={tradeId}
        savedTitle={pinnedTrade?.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
