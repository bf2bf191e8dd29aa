export type Haptics = {
  playTick: () => void;
  playSuccess: () => void;
};
