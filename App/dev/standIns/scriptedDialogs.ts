import type { AlertService, Question } from '@app/services/system';

import type { OutsideFile, SystemDialogs } from './fileDialogs';

export type DialogControls = {
  /** Every alert that the app has shown. */
  alerts: Question[];
  savedFiles: OutsideFile[];
  sentFiles: OutsideFile[];
  sentTexts: string[];
  /** The answer to every alert from now on. It is yes at first. */
  answerAlerts(answer: boolean | Promise<boolean>): void;
  /** The file to choose in the next picker. Without one the user cancels. */
  pickNext(file: OutsideFile): void;
  /** Cancels the next save dialog or share sheet. */
  dismissNextSheet(): void;
};

/** Answers the system's dialogs as a test has said in advance. */
export function createScriptedDialogs(): {
  alerts: AlertService;
  systemDialogs: SystemDialogs;
  controls: DialogControls;
} {
  let alertAnswer: boolean | Promise<boolean> = true;
  let nextPick: OutsideFile | null = null;
  let dismissesNext = false;

  const controls: DialogControls = {
    alerts: [],
    savedFiles: [],
    sentFiles: [],
    sentTexts: [],
    answerAlerts(answer) {
      alertAnswer = answer;
    },
    pickNext(file) {
      nextPick = file;
    },
    dismissNextSheet() {
      dismissesNext = true;
    },
  };

  async function accept<Item>(item: Item, into: Item[]): Promise<boolean> {
    const accepted = !dismissesNext;
    dismissesNext = false;
    if (accepted) into.push(item);
    return accepted;
  }

  return {
    alerts: {
      async confirm(question) {
        controls.alerts.push(question);
        return alertAnswer;
      },
    },
    systemDialogs: {
      async pick() {
        const file = nextPick;
        nextPick = null;
        return file;
      },
      save: file => accept(file, controls.savedFiles),
      sendFile: file => accept(file, controls.sentFiles),
      sendText: url => accept(url, controls.sentTexts),
    },
    controls,
  };
}
