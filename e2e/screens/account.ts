import type {ScreenScenarios} from './ScreenScenario';

export const accountScenarios: ScreenScenarios = {};
