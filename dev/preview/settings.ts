/** The preview's query parameters. They are kept for the tab, because navigation drops them. */
const STORAGE_KEY = 'preview-settings';

if (location.search.includes('server=')) sessionStorage.setItem(STORAGE_KEY, location.search);
const parameters = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? location.search);

const startTime = parameters.get('now');

export const settings = {
  /** `?server=`. `npm run dev` sets the default. */
  serverUrl: parameters.get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  /** `?now=<ISO timestamp>` starts the app's clock at that time. */
  clockOffsetMs: startTime === null ? 0 : Date.parse(startTime) - Date.now(),
  /** `?textScale=2` stands in for the system's text size. */
  textScale: Number(parameters.get('textScale') ?? 1),
  /** `?controls=off` hides the dev controls. */
  hasControls: parameters.get('controls') !== 'off',
};
