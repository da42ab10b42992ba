import { NdefStatus, NfcErrorIOS } from 'react-native-nfc-manager';

import {
  type Answer,
  answerRequest,
  type Chip,
  heldTagOf,
  nativeRecordsOf,
  type PhysicalTag,
  store,
} from './chip';

export function coreNfcError(name: keyof typeof NfcErrorIOS.errCodes): string {
  return `NFCError:${NfcErrorIOS.errCodes[name]}`;
}

function statusOf({ kind, isLocked }: PhysicalTag): NdefStatus {
  if (kind === 'unformatted' || kind === 'bankCard')
    return NdefStatus.NotSupported;
  return isLocked ? NdefStatus.ReadOnly : NdefStatus.ReadWrite;
}

export default function createIosNfc(chip: Chip): {
  methods: object;
  touch(tag: PhysicalTag): void;
} {
  let isClosing = false;

  function finishClosing(answer: Answer): void {
    isClosing = false;
    chip.isInSession = false;
    chip.heldTag = null;
    answerRequest(chip, coreNfcError('userCancel'));
    answer();
  }

  function closeSheet(answer: Answer): void {
    if (!chip.isInSession) return answer('No active session');
    isClosing = true;
    if (chip.sheetHangs) return;
    if (chip.sheetCloseMs > 0)
      setTimeout(finishClosing, chip.sheetCloseMs, answer);
    else finishClosing(answer);
  }

  const methods = {
    start: (answer: Answer) => answer(),
    cancelTechnologyRequest: closeSheet,
    registerTagEvent(_options: object, answer: Answer) {
      chip.isInSession = true;
      answer();
    },
    requestTechnology(
      _technologies: string[],
      options: { alertMessage: string },
      answer: Answer,
    ) {
      // Our patch forgets a session that has not reported closing.
      if (chip.isInSession && !isClosing)
        return answer('Duplicated registration');
      isClosing = false;
      chip.sheetTexts.push(options.alertMessage);
      chip.isInSession = true;
      chip.request = answer;
    },
    invalidateSessionWithError(text: string, answer: Answer) {
      if (chip.isInSession) chip.sheetTexts.push(text);
      closeSheet(answer);
    },
    getTag(readNdef: boolean, answer: Answer) {
      const tag = heldTagOf(chip);
      const isRead = readNdef && !chip.faults.getNdefMessage;
      answer(null, {
        [tag.kind === 'felica' ? 'idm' : 'id']: tag.id,
        ndefMessage: isRead ? nativeRecordsOf(tag) : undefined,
      });
    },
    queryNdefStatus(answer: Answer) {
      const tag = heldTagOf(chip);
      answer(null, { status: statusOf(tag), capacity: tag.capacity });
    },
    getNdefMessage(answer: Answer) {
      const ndefMessage = nativeRecordsOf(heldTagOf(chip));
      if (ndefMessage.length === 0)
        return answer(coreNfcError('zeroLengthMessage'));
      answer(null, { ndefMessage });
    },
    writeNdefMessage(bytes: number[], _options: object, answer: Answer) {
      store(chip, bytes);
      answer();
    },
    makeReadOnly(answer: Answer) {
      if (chip.refusesLock) return answer(coreNfcError('tagUpdateFailure'));
      heldTagOf(chip).isLocked = true;
      answer();
    },
  };

  return {
    methods,
    touch(tag) {
      if (!chip.request) return;
      chip.heldTag = tag;
      answerRequest(chip, null, 'Ndef');
    },
  };
}
