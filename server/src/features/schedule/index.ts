import type { Feature } from '../../feature';
import { pollGamesJob } from './pollGames';
import { syncFinishedWeeksJob } from './syncFinishedWeeks';

export const scheduleFeature: Feature = { jobs: [pollGamesJob, syncFinishedWeeksJob] };
