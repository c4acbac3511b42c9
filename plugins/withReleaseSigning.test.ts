import { addReleaseSigning } from './withReleaseSigning';

const TEMPLATE_GRADLE =
  'android { buildTypes { release { signingConfig signingConfigs.debug } } }\n';

it('assigns the release key after the template has assigned the debug key', () => {
  const buildGradle = addReleaseSigning(TEMPLATE_GRADLE);

  expect(buildGradle.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.debug',
    'signingConfigs.release',
  ]);
});

it('changes nothing on a repeated prebuild', () => {
  const buildGradle = addReleaseSigning(TEMPLATE_GRADLE);

  expect(addReleaseSigning(buildGradle)).toBe(buildGradle);
});
