import type {ScreenScenarios} from './ScreenScenario';

export const billingScenarios: ScreenScenarios = {};
