import type {ScreenScenarios} from './ScreenScenario';

export const communityScenarios: ScreenScenarios = {};
