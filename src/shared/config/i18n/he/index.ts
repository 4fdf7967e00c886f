import {about} from './about';
import {appDetail, apps} from './apps';
import {budget} from './budget';
import {change} from './change';
import {common} from './common';
import {disclosure} from './disclosure';
import {guard} from './guard';
import {home} from './home';
import {library} from './library';
import {progress} from './progress';
import {protection} from './protection';
import {notice, quiz} from './quiz';
import {schedules} from './schedules';
import {shema} from './shema';
import {storage} from './storage';
import {wall} from './wall';

// One voice throughout: sentences address the reader in the plural, and buttons are nouns.
export const he = {
  about,
  appDetail,
  apps,
  budget,
  change,
  common,
  disclosure,
  guard,
  home,
  library,
  notice,
  progress,
  protection,
  quiz,
  schedules,
  shema,
  storage,
  wall,
} as const;
