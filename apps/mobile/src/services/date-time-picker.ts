/** The system picker is open while its component is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** A wall-clock value without a time zone: "2027-04-09" or "18:30". */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};
