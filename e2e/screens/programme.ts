import type {ScreenScenarios} from './ScreenScenario';

export const programmeScenarios: ScreenScenarios = {};
