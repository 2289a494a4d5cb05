import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

type Command = [program: string, ...args: string[]];

interface Half {
  /** Its absence from PATH means that the toolchain is missing. */
  program: string;
  needs: string;
  extension: string;
  logic: Command;
  syntax(files: string[]): Command[];
}

const CACHE = '.cache/watch';
const MAVEN: Command = [
  'mvn',
  '--batch-mode',
  '--quiet',
  '--file=android/wear/pom.xml',
];

const HALVES = new Map<string, Half>([
  [
    'kotlin',
    {
      program: 'mvn',
      needs: 'Maven and JDK 17',
      extension: 'kt',
      logic: [...MAVEN, 'test'],
      syntax: files => [
        [...MAVEN, 'dependency:copy'],
        [
          'java',
          '-jar',
          `${CACHE}/kotlin/dependency/ktlint-cli-all.jar`,
          '--editorconfig=scripts/watch/ktlint.editorconfig',
          ...files,
        ],
      ],
    },
  ],
  [
    'swift',
    {
      program: 'swift',
      needs: 'Swift 6, from Xcode or swift.org',
      extension: 'swift',
      logic: [
        'swift',
        'test',
        '--disable-swift-testing',
        '--package-path=ios/SpoonmarkWatch',
        `--scratch-path=${CACHE}/swift`,
      ],
      // One at a time, because two targets may each have a file of the same name.
      syntax: files =>
        files.map(file => ['swiftc', '-parse', '-parse-as-library', file]),
    },
  ],
]);

const succeeds = ([program, ...args]: Command) =>
  spawnSync(program, args, { stdio: 'inherit' }).status === 0;

const ourFiles = (extension: string) =>
  execFileSync(
    'git',
    [
      'ls-files',
      '-z',
      '--cached',
      '--others',
      '--exclude-standard',
      `*.${extension}`,
    ],
    {
      encoding: 'utf8',
    },
  )
    .split('\0')
    .filter(file => existsSync(file));

function report(passed: boolean, what: string) {
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${what}`);
  if (!passed) {
    process.exitCode = 1;
  }
}

function check(name: string, half: Half) {
  if (spawnSync(half.program, ['--version']).error) {
    report(
      false,
      `${name}: not run, because \`${half.program}\` is not on PATH. It needs ${half.needs}.`,
    );
    return;
  }
  report(
    succeeds(half.logic),
    `${name}: the watch's logic against the shared cases`,
  );
  const files = ourFiles(half.extension);
  report(
    half.syntax(files).every(succeeds),
    `${name}: the syntax of ${files.length} files`,
  );
}

const chosen = process.argv.slice(2);
if (chosen.some(name => !HALVES.has(name))) {
  console.error(
    `Usage: npm run test:watch -- [${[...HALVES.keys()].join(' | ')}]`,
  );
  process.exit(2);
}
for (const [name, half] of HALVES) {
  if (!chosen.length || chosen.includes(name)) {
    check(name, half);
  }
}
