import { appendGradleScript } from './withGradleScript';

const TEMPLATE_GRADLE = 'signingConfig signingConfigs.debug\n';
const SCRIPT = 'signingConfig signingConfigs.release\n';

it('adds the script after the settings of the template', () => {
  expect(appendGradleScript(TEMPLATE_GRADLE, SCRIPT)).toBe(TEMPLATE_GRADLE + SCRIPT);
});

it('changes nothing on a repeated prebuild', () => {
  const buildGradle = appendGradleScript(TEMPLATE_GRADLE, SCRIPT);

  expect(appendGradleScript(buildGradle, SCRIPT)).toBe(buildGradle);
});
