import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { refreshCatalogue } from '../../server/src/features/catalogue/catalogue';
import { resolvePlayers } from '../../server/src/features/catalogue/playerResolution';
import { mapPlayer } from '../../server/src/platforms/espn/mapSeason';
import { listRecordedPlayers, startEspnReplay } from './espnReplay';
import { setUpReplayServer } from './recordedLeagues';
import { getRecordingPath, readRecording } from './recordingFiles';

const server = await setUpReplayServer('ESPN_BASE_URL', await startEspnReplay());
const catalogue = readRecording('sleeper', 'nfl', 'v1/players/nfl.json');
const referenceRows = readFileSync(getRecordingPath('reference', 'player_ids.csv'), 'utf8')
  .split('\n')
  .map(line => line.split(','))
  .filter(([sleeperId, espnId]) => sleeperId && espnId)
  .map(([sleeperId, espnId]) => ({ sleeperId, espnId }));

async function matchRecordedPlayers() {
  const { pool } = server.context;
  const players = listRecordedPlayers().map(player =>
    mapPlayer({ ...player, id: String(player.id) }, player.year),
  );
  await refreshCatalogue(server.context);
  await resolvePlayers(
    pool,
    'espn',
    players.map(player => player.id),
    players,
  );
  const { rows } = await pool.query(
    `SELECT espn.external_id AS espn_id, sleeper.external_id AS sleeper_id
     FROM player_external_ids AS espn JOIN player_external_ids AS sleeper USING (player_id)
     WHERE espn.platform = 'espn' AND sleeper.platform = 'sleeper'`,
  );
  const matchedIds = new Map(rows.map(row => [row.espn_id, row.sleeper_id]));
  return players.map(({ id, name, position }) => ({
    espnId: id,
    name,
    position,
    matchedId: matchedIds.get(id),
  }));
}

const players = await matchRecordedPlayers();

// The catalogue has swapped the ESPN ids of Tyler Conklin and Ryan Izzo, so both stay separate players.
test('finds at least 98% of the players whom the reference places in the catalogue', () => {
  const cataloguedEspnIds = new Set(
    referenceRows.filter(row => row.sleeperId in catalogue).map(row => row.espnId),
  );
  const cataloguedPlayers = players.filter(player => cataloguedEspnIds.has(player.espnId));
  const missedNames = cataloguedPlayers.filter(player => !player.matchedId).map(player => player.name);

  console.info(
    `Matched ${cataloguedPlayers.length - missedNames.length} of ${cataloguedPlayers.length}. Missed:`,
    missedNames,
  );
  expect(missedNames.length / cataloguedPlayers.length).toBeLessThanOrEqual(0.02);
});

test('makes no match that contradicts the reference', () => {
  const disagreements = players.filter(({ espnId, matchedId }) => {
    const rows = referenceRows.filter(row => row.espnId === espnId || row.sleeperId === matchedId);
    return (
      matchedId && rows.length > 0 && !rows.some(row => row.espnId === espnId && row.sleeperId === matchedId)
    );
  });

  expect(disagreements).toEqual([]);
});

test('matches all 32 team defences', () => {
  const defenseIds = players
    .filter(player => player.position === 'DEF')
    .flatMap(player => player.matchedId ?? []);

  expect(new Set(defenseIds).size).toBe(32);
});
