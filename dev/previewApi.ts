import type { Platform } from '../platform/ports';

/** Opening the preview with this query string loads the sample data before the app starts. */
export const SAMPLE_DATA_QUERY = '?sample-data';

/** The preview's controls, for journeys and the browser console. */
interface PreviewApi {
  /** The stand-ins that the app is running on. */
  platform: Platform;
  setPhotoAccessDenied(isDenied: boolean): void;
  isKeepAwakeEnabled(): boolean;
}

declare global {
  interface Window {
    ferrulePreview: PreviewApi;
  }
}
