import type {ScreenScenarios} from './ScreenScenario';

export const libraryScenarios: ScreenScenarios = {};
