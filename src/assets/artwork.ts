import type {ImageSourcePropType} from 'react-native';
import type {DisciplineId, SpaceId} from '../api/content';
import back from './disciplines/back.webp';
import balance from './disciplines/balance.webp';
import beginner from './disciplines/beginner.webp';
import breathing from './disciplines/breathing.webp';
import cardio from './disciplines/cardio.webp';
import core from './disciplines/core.webp';
import hip from './disciplines/hip.webp';
import joints from './disciplines/joints.webp';
import knee from './disciplines/knee.webp';
import latinDance from './disciplines/latin-dance.webp';
import pelvicFloor from './disciplines/pelvic-floor.webp';
import pilates from './disciplines/pilates.webp';
import shoulder from './disciplines/shoulder.webp';
import strength from './disciplines/strength.webp';
import stretching from './disciplines/stretching.webp';
import yoga from './disciplines/yoga.webp';
import dailyRoutine from './spaces/daily-routine.webp';
import health from './spaces/health.webp';
import meditation from './spaces/meditation.webp';
import nutrition from './spaces/nutrition.webp';
import personalDevelopment from './spaces/personal-development.webp';
import podcasts from './spaces/podcasts.webp';
import programming from './spaces/programming.webp';
import therapy from './spaces/therapy.webp';
import wellbeing from './spaces/wellbeing.webp';
import coach from './scenes/coach.webp';
import emptyCommunity from './scenes/empty-community.webp';
import emptyInbox from './scenes/empty-inbox.webp';
import emptySearch from './scenes/empty-search.webp';
import error from './scenes/error.webp';
import offline from './scenes/offline.webp';
import premium from './scenes/premium.webp';
import sessionComplete from './scenes/session-complete.webp';
import welcome from './scenes/welcome.webp';

export const disciplineArtwork: Record<DisciplineId, ImageSourcePropType> = {
  back,
  balance,
  beginner,
  breathing,
  cardio,
  core,
  hip,
  joints,
  knee,
  'latin-dance': latinDance,
  'pelvic-floor': pelvicFloor,
  pilates,
  shoulder,
  strength,
  stretching,
  yoga,
};

export const spaceArtwork: Record<SpaceId, ImageSourcePropType> = {
  'daily-routine': dailyRoutine,
  health,
  meditation,
  nutrition,
  'personal-development': personalDevelopment,
  podcasts,
  programming,
  therapy,
  wellbeing,
};

export const sceneArtwork = {
  coach,
  emptyCommunity,
  emptyInbox,
  emptySearch,
  error,
  offline,
  premium,
  sessionComplete,
  welcome,
};

export type SceneName = keyof typeof sceneArtwork;
