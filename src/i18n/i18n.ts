import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import auth from './locales/en/auth.json';
import billing from './locales/en/billing.json';
import chat from './locales/en/chat.json';
import coach from './locales/en/coach.json';
import common from './locales/en/common.json';
import community from './locales/en/community.json';
import editor from './locales/en/editor.json';
import errors from './locales/en/errors.json';
import home from './locales/en/home.json';
import library from './locales/en/library.json';
import notificationChannels from './locales/en/notificationChannels.json';
import notifications from './locales/en/notifications.json';
import onboarding from './locales/en/onboarding.json';
import player from './locales/en/player.json';
import programme from './locales/en/programme.json';
import progress from './locales/en/progress.json';
import settings from './locales/en/settings.json';
import spaces from './locales/en/spaces.json';

const en = {
  auth,
  billing,
  chat,
  coach,
  common,
  community,
  editor,
  errors,
  home,
  library,
  notificationChannels,
  notifications,
  onboarding,
  player,
  programme,
  progress,
  settings,
  spaces,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en},
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: {escapeValue: false},
});
