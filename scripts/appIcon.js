// Derives both phones' icons and launch marks from the drawing.
const {readFileSync, writeFileSync} = require('node:fs');
const {chromium} = require('playwright-core');

const drawing = readFileSync('assets/icon/icon.svg', 'utf8');
const catalogue = 'ios/CameraSurvey/Images.xcassets';
const pixels = {
  'AppIcon.appiconset/icon.png': 1024,
  'LaunchMark.imageset/mark.png': 480,
};

const paths = [...drawing.matchAll(/ d="([^"]+)"/g)].map(
  ([, data]) =>
    `    <path android:fillColor="#FFFFFF" android:pathData="${data}" />\n`,
);
writeFileSync(
  'android/app/src/main/res/drawable/app_mark.xml',
  `<!-- Written by scripts/appIcon.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
${paths.join('')}</vector>
`,
);

(async () => {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
  });
  for (const [file, side] of Object.entries(pixels)) {
    const page = await browser.newPage({viewport: {width: side, height: side}});
    await page.setContent(`<body style="margin: 0">${drawing}`);
    await page.screenshot({path: `${catalogue}/${file}`});
  }
  await browser.close();
})();
