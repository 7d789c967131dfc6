export type ScreenLock = {
  /** Keeps the screen on, until the function that it returns is called. */
  stayAwake(): () => void;
};
