// Gradle reads these lines as properties, and Xcode as an xcconfig file.
import { version } from '../package.json';
import { buildNumber, loadBuildSettings } from './buildSettings';

console.log(`APP_DOMAIN = ${loadBuildSettings().appDomain}
APP_VERSION = ${version}
APP_BUILD_NUMBER = ${buildNumber(version)}`);
