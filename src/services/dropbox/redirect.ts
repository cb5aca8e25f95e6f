/** Where Dropbox sends a phone after sign-in. It must be registered in the App Console. */
export const PHONE_REDIRECT = 'pullupcoach://dropbox-sign-in';
