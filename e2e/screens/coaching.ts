import type {ScreenScenarios} from './ScreenScenario';

export const coachingScenarios: ScreenScenarios = {};
