import {libraryScenes} from './libraryScenes';
import {settingsScenes} from './settingsScenes';
import {wallScenes} from './wallScenes';

export const SCENES = {...libraryScenes, ...settingsScenes, ...wallScenes};
