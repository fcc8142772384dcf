import { LEAGUE_UPDATE } from '@rafters/contracts/leagues';
import { api } from '../api/api';
import type { AppThunk } from '../types';

export function subscribeToLeagueEvents(): AppThunk {
  return (dispatch, _getState, { socket }) => {
    socket.subscribeToEvent(LEAGUE_UPDATE, ({ leagueId }) => {
      dispatch(api.util.invalidateTags(['LeagueList', { type: 'League', id: leagueId }]));
    });
  };
}
