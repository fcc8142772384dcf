import { uploadImage } from '../../test/support/imageActions';
import type { DemoLeagues } from './demoLeagues';
import { drawWaffleStack } from './waffleStack';

async function seedMoments({ commissioner, dynasty: { league, leaguePath } }: DemoLeagues) {
  const year = league.year!;
  const { standings } = (await commissioner.get(`${leaguePath}/vault/seasons/${year - 1}`).expect(200)).body;
  const moments = [
    {
      title: 'Nine waffles',
      body: `Last place means 24 hours in a diner, less one hour for each waffle. ${standings.at(-1).name} ate nine, served 15 hours and has not looked at syrup since.`,
      year: year - 1,
      week: null,
      imageUrl: await uploadImage(commissioner, leaguePath, drawWaffleStack()),
    },
    {
      title: 'The Great Veto Debate',
      body: 'One trade, 214 messages and a slide deck. The trade stood, vetoes were abolished, and two of us did not speak until Thanksgiving.',
      year: year - 2,
      week: 9,
    },
    {
      title: 'The wedding waiver claim',
      body: 'Big Mike set his lineup between the vows and the first dance. His wife asked only whether he had checked the injury report.',
      year: year - 3,
      week: 4,
    },
  ];
  for (const moment of moments) await commissioner.post(`${leaguePath}/vault/moments`, moment).expect(201);
}

async function seedPinnedTrade({ commissioner, dynasty: { leaguePath } }: DemoLeagues) {
  const { suggested } = (await commissioner.get(`${leaguePath}/vault/trades`).expect(200)).body;
  await commissioner
    .put(`${leaguePath}/vault/trades/${suggested[0].id}`, { title: 'The Blockbuster' })
    .expect(204);
}

async function seedManualSeason({ commissioner, dynasty: { leaguePath, source, teams } }: DemoLeagues) {
  const founder = { managerId: null, name: 'Uncle Ray' };
  await commissioner
    .post(`${leaguePath}/vault/manual-seasons`, {
      year: source.seasons[0].year - 1,
      champion: founder,
      runnerUp: teams[0],
      records: [{ recordKey: 'longestWinStreak', holder: founder, value: 9 }],
    })
    .expect(201);
}

export async function seedVault(leagues: DemoLeagues) {
  await seedMoments(leagues);
  await seedPinnedTrade(leagues);
  await seedManualSeason(leagues);
}
