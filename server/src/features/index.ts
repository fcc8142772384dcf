import type { Feature } from '../feature';
import { accountFeature } from './account';
import { authFeature } from './auth';
import { chatFeature } from './chat';
import { feedFeature } from './feed';
import { imagesFeature } from './images';
import { leagueExportFeature } from './leagueExport';
import { leaguesFeature } from './leagues';
import { linkingFeature } from './linking';
import { managerHistoryFeature } from './managerHistory';
import { managersFeature } from './managers';
import { matchupsFeature } from './matchups';
import { membersFeature } from './members';
import { moderationFeature } from './moderation';
import { notificationsFeature } from './notifications';
import { oddsFeature } from './odds';
import { pickemFeature } from './pickem';
import { playersFeature } from './players';
import { purchasesFeature } from './purchases';
import { rankingsFeature } from './rankings';
import { scheduleFeature } from './schedule';
import { socialLoginFeature } from './socialLogin';
import { stintsFeature } from './stints';
import { syncFeature } from './sync';
import { tradesFeature } from './trades';
import { valuesFeature } from './values';
import { vaultFeature } from './vault';

export const FEATURES: Feature[] = [
  authFeature,
  accountFeature,
  leaguesFeature,
  leagueExportFeature,
  membersFeature,
  managerHistoryFeature,
  linkingFeature,
  syncFeature,
  matchupsFeature,
  stintsFeature,
  rankingsFeature,
  oddsFeature,
  playersFeature,
  valuesFeature,
  tradesFeature,
  managersFeature,
  imagesFeature,
  notificationsFeature,
  moderationFeature,
  feedFeature,
  chatFeature,
  scheduleFeature,
  pickemFeature,
  vaultFeature,
  socialLoginFeature,
  purchasesFeature,
];
