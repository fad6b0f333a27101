// Fails if a dependency ships native code that Gradle or CocoaPods would not link.

import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

function listNativePlatforms(packageName) {
  const directory = `node_modules/${packageName}`;
  const hasGradleScript = ['build.gradle', 'build.gradle.kts'].some(fileName =>
    existsSync(`${directory}/android/${fileName}`),
  );
  const hasPodspec = readdirSync(directory).some(fileName =>
    fileName.endsWith('.podspec'),
  );
  return [hasGradleScript && 'android', hasPodspec && 'ios'].filter(Boolean);
}

const packageJson = JSON.parse(readFileSync('package.json', 'utf8'));
const { project, dependencies } = JSON.parse(
  execSync('npx react-native config', { encoding: 'utf8' }),
);

assert(project.android?.packageName, 'project.android.packageName is missing');
assert(project.ios?.xcodeProject, 'project.ios.xcodeProject is missing');

const libraryNames = Object.keys(packageJson.dependencies).filter(
  packageName => packageName !== 'react-native',
);
for (const packageName of libraryNames) {
  for (const platform of listNativePlatforms(packageName)) {
    assert(
      dependencies[packageName]?.platforms[platform],
      `${packageName} is not autolinked for ${platform}`,
    );
    console.log(`${platform}: ${packageName}`);
  }
}
