import {settingsScenes} from './settingsScenes';
import {wallScenes} from './wallScenes';

export const SCENES = {...settingsScenes, ...wallScenes};
