export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
};

export type Dialogs = {
  /** Resolves to false when the user cancels or dismisses the alert. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
};
