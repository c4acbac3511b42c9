import '@expo/metro-runtime';
import 'expo';

/** One bundle serves the simulator page and its two iframes, which differ by window.name. */
async function startWindow(): Promise<void> {
  if (window.name !== 'phone' && window.name !== 'watch') {
    await import('./simulator/startSimulatorPage');
    return;
  }
  // Skia's modules read the global CanvasKit when they are imported.
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  if (window.name === 'phone') await import('./frames/startPhoneFrame');
  else await import('./frames/startWatchFrame');
}

void startWindow();
