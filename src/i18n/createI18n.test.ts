import { createI18n } from './createI18n';

it.each(['{{x}}', '{{value}}', '{{- value}}', '$t(common.save)', '<b>Lamp</b>', "$& Ana's 💡"])(
  'interpolates %j as plain text',
  (label) => {
    const { t } = createI18n('en');

    const text = t('common.numberEntry.open', { label, value: '62°' });

    expect(text).toBe(`${label}: 62°. Type a value`);
  },
);

it('keeps the languages of two instances apart', () => {
  const instances = [createI18n('en'), createI18n('es')];

  expect(instances.map(({ t }) => t('common.save'))).toEqual(['Save', 'Guardar']);
});

describe('on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    jest.resetModules();
    Reflect.deleteProperty(Intl, 'PluralRules');
  });

  afterEach(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each([
    [1, 'hace 1 día'],
    [2, 'hace 2 días'],
  ])('selects the plural form for a count of %d', (count, expected) => {
    const { t } = jest.requireActual('./createI18n').createI18n('es');

    expect(t('common.time.daysAgo', { count })).toBe(expected);
  });
});
