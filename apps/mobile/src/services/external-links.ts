export type ExternalLinks = {
  /** Opens this app's page in the system settings, where permissions are changed. */
  openAppSettings: () => void;
  openUrl: (url: string) => void;
};
