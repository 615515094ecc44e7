import type {ScreenScenarios} from './ScreenScenario';

export const editorScenarios: ScreenScenarios = {};
