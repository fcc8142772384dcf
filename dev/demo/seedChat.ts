import type { DemoLeagues } from './demoLeagues';

export async function seedChat(_leagues: DemoLeagues) {}
