import type { Manifest } from './manifestTransform';
import { addWearDeclarations, setBlackWindowBackground } from './withWearOs';

function createManifest(): Manifest {
  return {
    manifest: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      queries: [],
      'uses-feature': [
        { $: { 'android:name': 'android.hardware.wifi', 'android:required': 'false' } },
      ],
      application: [{ $: { 'android:name': '.MainApplication' } }],
    },
  };
}

describe('addWearDeclarations', () => {
  it('adds the watch feature after the existing features', () => {
    const { manifest } = addWearDeclarations(createManifest());

    const featureNames = manifest['uses-feature']?.map((feature) => feature.$['android:name']);
    expect(featureNames).toEqual(['android.hardware.wifi', 'android.hardware.type.watch']);
  });

  it('changes nothing on a repeated prebuild', () => {
    const manifest = addWearDeclarations(createManifest());

    expect(addWearDeclarations(manifest)).toEqual(manifest);
  });

  it('does not modify its argument', () => {
    const manifest = createManifest();

    addWearDeclarations(manifest);

    expect(manifest).toEqual(createManifest());
  });
});

describe('setBlackWindowBackground', () => {
  it('replaces the placeholder image of the splash theme', () => {
    const splashTheme = {
      $: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
      item: [{ $: { name: 'android:windowBackground' }, _: '@drawable/splashscreen_logo' }],
    };

    const { resources } = setBlackWindowBackground({ resources: { style: [splashTheme] } });

    expect(resources.style?.[0]?.item.map((item) => item._)).toEqual(['@android:color/black']);
  });
});
