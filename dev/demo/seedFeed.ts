import type { DemoLeagues } from './demoLeagues';

export async function seedFeed(_leagues: DemoLeagues) {}
