import type { i18n as I18n } from 'i18next';

import type { Router } from '@app/routes';

import type {
  CueSoundService,
  HapticsService,
  MicrophoneService,
  PlayerService,
  RecorderService,
  SpeechService,
} from './audio';
import type { EntitlementService } from './entitlements';
import type {
  DocumentsService,
  FileService,
  ShareSheetService,
  ZipService,
} from './files';
import type { LoggerService } from './logger';
import type { NetworkService } from './network';
import type { NfcService } from './nfc';
import type { ScanTracker } from './scans';
import type { Speaker } from './speaker';
import type { SecretsService, StorageService } from './storage';
import type {
  AlertService,
  CrashReportService,
  KeepAwakeService,
  LifecycleService,
  LinkService,
  LocaleService,
  ScreenReaderService,
} from './system';

/** Addresses have no trailing slash. */
export type BuildSettings = {
  linkOrigin: string;
  serverUrl: string;
  version: string;
};

/** Everything outside JavaScript. An entry point builds it and hands it to the app. */
export type DeviceServices = {
  build: BuildSettings;
  alerts: AlertService;
  /** For what can be fetched again. It is in no backup. */
  cache: StorageService;
  crashReports: CrashReportService;
  cueSounds: CueSoundService;
  documents: DocumentsService;
  entitlements: EntitlementService;
  files: FileService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleService;
  links: LinkService;
  locale: LocaleService;
  logger: LoggerService;
  microphone: MicrophoneService;
  network: NetworkService;
  nfc: NfcService;
  player: PlayerService;
  recorder: RecorderService;
  screenReader: ScreenReaderService;
  secrets: SecretsService;
  shareSheet: ShareSheetService;
  speech: SpeechService;
  /** For the user's own data. It comes back with an iPhone's own backup. */
  storage: StorageService;
  zip: ZipService;
};

/** What screens and thunks get: the device's services, and those built on them. */
export type Services = DeviceServices & {
  i18n: I18n;
  router: Router;
  scans: ScanTracker;
  speaker: Speaker;
};
