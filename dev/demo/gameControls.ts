import type { DevelopmentServer } from '../developmentServer';
import type { DemoSources } from './demoSources';
import type { DemoControl } from './prepareDemo';

export function createGameControls(_server: DevelopmentServer, _sources: DemoSources): DemoControl[] {
  return [];
}
