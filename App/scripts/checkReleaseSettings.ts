// Gradle and Xcode run this before a release build.
import { loadBuildSettings, releaseSettingsSchema } from './buildSettings';

loadBuildSettings(releaseSettingsSchema);
