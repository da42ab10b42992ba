import type { HostInstance } from 'react-native';

import type { Subscribe } from './subscription';

export type ScreenReaderService = {
  /**
   * Queues a message. Resolves when it has been said, at once without a screen
   * reader, and always within a deadline. Never rejects.
   */
  announce(message: string): Promise<void>;
  focus(view: HostInstance): void;
};

export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive: boolean;
};

/** The system's own dialogs, which screen readers read out by themselves. */
export type AlertService = {
  /** Dismissing the dialog counts as no. */
  confirm(question: Question): Promise<boolean>;
};

export type LinkService = {
  /** The address that launched the app, once. Never rejects. */
  takeLaunchUrl(): Promise<string | null>;
  onUrl: Subscribe<string>;
  /** Opens a page in the phone's browser. */
  open(url: string): Promise<void>;
};

/** `inactive` is iOS under a system sheet or an incoming call. */
export type AppStateStatus = 'active' | 'inactive' | 'background';

export type LifecycleService = { onChange: Subscribe<AppStateStatus> };

export type KeepAwakeService = { set(awake: boolean): void };

export type LocaleService = {
  /** The phone's languages as BCP-47 tags, most wanted first. */
  preferredLanguages(): string[];
};

export type CrashReportService = {
  /** Nothing is sent until this is called with true. */
  setEnabled(enabled: boolean): void;
  /** Reports a crash that the error boundary caught. */
  report(error: unknown): void;
};
