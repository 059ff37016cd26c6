import { createRoot } from 'react-dom/client';
import App from '../App';
import { hideCoveredModals } from './hideCoveredModals';
import { page } from './page';
import { createBrowserPlatform } from './platform/browserPlatform';
import { SAMPLE_DATA_QUERY } from './previewApi';
import { loadSampleData } from './sampleData/loadSampleData';

async function startPreview() {
  const platform = await createBrowserPlatform({
    isPhotoAccessDenied: () => page.denyPhotoAccessCheckbox.checked,
    onOpenAccessSettings: () => setPhotoAccessDenied(false),
    onKeepAwakeChange(isEnabled) {
      page.keepAwakeIndicator.hidden = !isEnabled;
    },
    onStorageBlocked: () =>
      showStatus('Ferrule is open in another tab. Close it to continue here.'),
  });

  // Seeding precedes the first render, so the app never shares its database with another writer.
  if (location.search === SAMPLE_DATA_QUERY) {
    history.replaceState(null, '', location.pathname);
    showStatus('Loading sample data…');
    await loadSampleData(platform);
  }

  window.ferrulePreview = {
    platform,
    setPhotoAccessDenied,
    isKeepAwakeEnabled: () => !page.keepAwakeIndicator.hidden,
  };
  page.sampleDataButton.addEventListener('click', reloadWithSampleData);
  hideCoveredModals();
  createRoot(page.app).render(<App platform={platform} />);
}

function setPhotoAccessDenied(isDenied: boolean) {
  page.denyPhotoAccessCheckbox.checked = isDenied;
}

function reloadWithSampleData() {
  if (confirm('Replace everything in this preview with sample data?')) {
    location.replace(SAMPLE_DATA_QUERY);
  }
}

function showStatus(message: string) {
  page.status.textContent = message;
}

startPreview().catch((error: unknown) => {
  showStatus(`The preview could not start. ${String(error)}`);
  reportError(error);
});
