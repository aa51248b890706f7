import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { ScreenOptionsContext } from '../src/navigation/AppNavigator';
import { getStore } from '../src/store/createStore';
import { defineBackgroundSync } from '../src/store/sync/defineBackgroundSync';
import { refreshInbox } from '../src/store/sync/refreshInbox';
import type { Services } from '../src/types/services';
import { createBrowserDevice } from './preview/createBrowserDevice';
import { PreviewControls } from './preview/PreviewControls';

// A browser hides a covered screen with `display: none`, and FlashList then mounts every row.
const SCREEN_OPTIONS = { presentation: 'transparentModal' } as const;

async function startPreview(): Promise<void> {
  const device = await createBrowserDevice();
  const services: Services = {
    ...device.createServices(),
    // A browser can refuse clipboard access. The verification page fills in the code itself.
    clipboard: { copyText: text => navigator.clipboard.writeText(text).catch(() => undefined) },
    links: {
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
  };

  defineBackgroundSync(services);
  registerRootComponent(() => (
    <ScreenOptionsContext value={SCREEN_OPTIONS}>
      <App services={services} />
    </ScreenOptionsContext>
  ));

  const controlsElement = document.getElementById('controls');
  if (controlsElement) {
    createRoot(controlsElement).render(
      <PreviewControls
        device={device}
        onRefresh={() => getStore(services).dispatch(refreshInbox())}
      />,
    );
  }
}

void startPreview();
