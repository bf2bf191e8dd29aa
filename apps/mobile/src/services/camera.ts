export type Camera = {
  /** Asks for permission when necessary, and resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
};

/** The rear camera's image fills the parent view. The camera runs while it is mounted. */
export type CameraViewProps = { onError: (message: string) => void };
