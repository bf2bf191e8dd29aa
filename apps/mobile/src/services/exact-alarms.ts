/** Android delivers notifications late unless the user allows the app to set exact alarms. */
export type ExactAlarms = {
  isAllowed: () => Promise<boolean>;
  openSettings: () => void;
};
