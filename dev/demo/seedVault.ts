import type { DemoLeagues } from './demoLeagues';

export async function seedVault(_leagues: DemoLeagues) {}
