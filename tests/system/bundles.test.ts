import {execFileSync} from 'node:child_process';
import {launch, modulesIn} from '../support/releaseBundle';

// Fails if Metro cannot bundle the app or hermesc cannot compile it.
beforeAll(
  () =>
    void execFileSync(process.execPath, ['scripts/bundle.js'], {
      stdio: 'inherit',
    }),
  1200000,
);

const matching = (paths: string[], pattern: RegExp) =>
  paths.filter(path => pattern.test(path));

describe.each(['android', 'ios'] as const)('the %s release bundle', os => {
  test('holds the phone adapters, and no stand-in, desktop or test code', () => {
    const modules = modulesIn(os);
    expect(modules).toContain('platform/phone/udp.ts');
    expect(
      matching(modules, /^(stand-ins|desktop|tests|bench)\/|\.test\./),
    ).toEqual([]);
    // Left unlinked, so importing it would crash a screen.
    expect(matching(modules, /uilib-native/)).toEqual([]);
    expect(matching(modules, /camera-barcode-scanner/).length > 0).toBe(
      os === 'android',
    );
  });

  test('starts and draws its four tabs, with no heavy code evaluated', async () => {
    const {crashes, tabs, texts, evaluated} = await launch(os);
    expect(crashes).toEqual([]);
    expect(tabs).toHaveLength(4);
    expect(texts).toEqual(
      expect.arrayContaining(['Scan', 'New job', 'Port checker', 'Language']),
    );

    const heavy =
      /\/(pdfkit|fontkit|bidi-js|react-native-(pdf|vision-camera|webview|share))\/|^reports\/documents\//;
    expect(evaluated).toContain('views/startApp.tsx');
    expect(matching(modulesIn(os), heavy)).not.toEqual([]);
    expect(matching(evaluated, heavy)).toEqual([]);
  });
});
