/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.inkfold';

export const URL_SCHEME = 'inkfold';

/** Frankfurt: the region of the functions, the database and the bucket. */
export const REGION = 'europe-west3';
