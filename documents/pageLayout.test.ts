import { getPageLayout } from './pageLayout';

it.each(['en-US', 'fr-CA', 'es-MX', 'zh-Hans-US', 'en-US-u-hc-h23'])(
  'uses Letter for %s',
  locale => {
    expect(getPageLayout(locale)).toEqual({ width: 612, height: 792, margin: 36 });
  },
);

it.each(['en-GB', 'de-DE', 'ca-ES', 'en', 'ja-JP-u-ca-japanese'])('uses A4 for %s', locale => {
  expect(getPageLayout(locale)).toEqual({ width: 595, height: 842, margin: 36 });
});
