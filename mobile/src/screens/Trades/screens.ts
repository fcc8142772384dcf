import { TradeCalculatorScreen } from './TradeCalculatorScreen';
import { TradeDetailScreen } from './TradeDetailScreen';

export const TRADES_SCREENS = { TradeDetail: TradeDetailScreen, TradeCalculator: TradeCalculatorScreen };
