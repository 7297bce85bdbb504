import { LOGGING_SCENES } from './loggingScenes';
import { REVIEW_SCENES } from './reviewScenes';
import { SETTINGS_SCENES } from './settingsScenes';

export const ALL_SCENES = [...LOGGING_SCENES, ...REVIEW_SCENES, ...SETTINGS_SCENES];
