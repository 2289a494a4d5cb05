/** Checks all that can be checked of the phone apps without Apple's or Google's SDK. */
import { checkBundle } from './bundle';
import { checkGradleProject } from './gradleProject';
import { checkLinking } from './linking';
import { type Problems, projectFiles } from './tools';
import { checkXcodeProject } from './xcodeProject';

const SECRETS = [
  '*.jks',
  '*.keystore',
  '*.p12',
  '*.mobileprovision',
  '*/keys.properties',
  '*/Keys.xcconfig',
];

const CHECKS: Record<string, () => Problems> = {
  'no keys in git': () => projectFiles(...SECRETS),
  'ios project': checkXcodeProject,
  'android project': checkGradleProject,
  'ios linking': () => checkLinking('ios'),
  'android linking': () => checkLinking('android'),
  'ios bundle': () => checkBundle('ios'),
  'android bundle': () => checkBundle('android'),
};

function problemsOf(check: () => Problems): string[] {
  try {
    return [...new Set(check())];
  } catch (error) {
    return [String(error)];
  }
}

const [word = ''] = process.argv.slice(2);
const chosen = Object.entries(CHECKS).filter(([name]) => name.includes(word));
if (!chosen.length) {
  console.error(
    'Usage: npm run check:native -- [ios | android | project | linking | bundle]',
  );
  process.exitCode = 2;
}
for (const [name, check] of chosen) {
  const problems = problemsOf(check);
  console.log(`${problems.length ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}
