import type {ScreenScenarios} from './ScreenScenario';

export const progressScenarios: ScreenScenarios = {};
