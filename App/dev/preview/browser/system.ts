import type { SystemSheet } from '@dev/standIns/nfc';
import type {
  AlertService,
  LocaleService,
  ScreenReaderService,
} from '@app/services/system';

import { display, type OpenAlert, print } from '../state';

export const alerts: AlertService = {
  confirm: question =>
    new Promise(resolve => {
      const alert: OpenAlert = {
        question,
        answer(confirmed) {
          const others = display.get().alerts.filter(open => open !== alert);
          display.set({ alerts: others });
          resolve(confirmed);
        },
      };
      display.set({ alerts: [...display.get().alerts, alert] });
    }),
};

export const systemSheet: SystemSheet = {
  show: scanPrompt => display.set({ scanPrompt }),
  hide(error) {
    if (error) print(`Scan sheet: ${error}`);
    display.set({ scanPrompt: null });
  },
};

export const screenReader: ScreenReaderService = {
  announce: async message => print(`Announced: ${message}`),
  focus(view) {
    if (!(view instanceof HTMLElement)) return;
    // A heading takes the focus only once it has the attribute.
    if (view.tabIndex < 0) view.setAttribute('tabindex', '-1');
    view.focus({ preventScroll: true });
  },
};

export const locale: LocaleService = {
  preferredLanguages: () => [...navigator.languages],
};
