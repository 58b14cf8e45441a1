/** The splash screen stays visible from launch until `hide` is called. */
export interface SplashScreen {
  hide(): void;
}
