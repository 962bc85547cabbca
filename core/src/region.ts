/** Frankfurt: the region of the functions, the database and the bucket. */
export const REGION = 'europe-west3';
