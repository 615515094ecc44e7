import type {ScreenScenarios} from './ScreenScenario';

export const playerScenarios: ScreenScenarios = {};
