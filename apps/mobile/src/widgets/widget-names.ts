// The config plugins in app.config.ts declare these names. `npm run check:native` compares them.
export const HOME_WIDGET_NAME = 'HomeWidget';
export const LOCK_SCREEN_WIDGET_NAME = 'LockScreenWidget';
