import type { DemoLeagues } from './demoLeagues';

export async function seedPickem(_leagues: DemoLeagues) {}
