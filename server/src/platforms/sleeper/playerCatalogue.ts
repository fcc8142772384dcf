import { isPosition, normalizeNflTeam } from '@rafters/contracts/football';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { CataloguePlayer } from '../nflDataSource';
import type { PlatformClient } from '../platformClient';
import { createPlatformError } from '../platformError';
import { platformNameSchema } from '../seasonData';

/** One odd optional value among 12,000 players must not fail the catalogue, hence `catch`. */
const playerSchema = z.object({
  first_name: platformNameSchema.nullish(),
  last_name: platformNameSchema.nullish(),
  position: z.string().nullish(),
  fantasy_positions: z.array(z.string()).nullish(),
  team: z.string().nullish(),
  active: z.boolean().nullish(),
  injury_status: z.string().nullish(),
  number: z.int().min(0).max(99).nullable().catch(null),
  birth_date: z.iso.date().nullable().catch(null),
  espn_id: z.coerce.string().nullish(),
  metadata: z
    .object({ rookie_year: z.coerce.number().int().min(1960) })
    .nullable()
    .catch(null),
});

const catalogueSchema = z.record(z.string(), playerSchema);

function mapPlayer(externalId: string, player: z.infer<typeof playerSchema>): CataloguePlayer {
  const eligiblePositions = (player.fantasy_positions ?? compact([player.position])).filter(isPosition);
  return {
    externalId,
    listedIds: player.espn_id ? { espn: player.espn_id } : {},
    name: compact([player.first_name, player.last_name]).join(' '),
    position:
      eligiblePositions.find(position => position === player.position) ?? eligiblePositions[0] ?? null,
    eligiblePositions,
    nflTeam: normalizeNflTeam(player.team),
    jerseyNumber: player.number,
    birthDate: player.birth_date,
    rookieYear: player.metadata?.rookie_year ?? null,
    injuryStatus: player.injury_status || null,
    isActive: player.active ?? false,
  };
}

export async function fetchCataloguePlayers(
  client: PlatformClient,
  signal: AbortSignal,
): Promise<CataloguePlayer[]> {
  const url = '/v1/players/nfl';
  const entries = Object.entries(
    (await client.fetchJson({ url, signal, isUrgent: true }, catalogueSchema)) ?? {},
  );
  if (entries.length === 0)
    throw createPlatformError('sleeper', 'platform_malformed_response', `${url}: empty`);
  return entries.map(([externalId, player]) => mapPlayer(externalId, player));
}
