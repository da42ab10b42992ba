import { DeviceEventEmitter } from 'react-native';
import { NfcEvents, type TagEvent } from 'react-native-nfc-manager';

import {
  type Answer,
  answerRequest,
  type Chip,
  heldTagOf,
  nativeRecordsOf,
  type PhysicalTag,
  store,
} from './chip';

const TECHNOLOGY = {
  ndef: 'Ndef',
  felica: 'Ndef',
  unformatted: 'NdefFormatable',
  bankCard: 'IsoDep',
};

function snapshotOf(tag: PhysicalTag): TagEvent {
  const event = {
    id: tag.id,
    techTypes: [`android.nfc.tech.${TECHNOLOGY[tag.kind]}`],
  };
  if (TECHNOLOGY[tag.kind] !== 'Ndef') return event;
  return {
    ...event,
    maxSize: tag.capacity,
    isWritable: !tag.isLocked,
    canMakeReadOnly: tag.isLockable,
    ndefMessage: tag.records.length > 0 ? nativeRecordsOf(tag) : undefined,
  };
}

export default function createAndroidNfc(chip: Chip): {
  methods: object;
  touch(tag: PhysicalTag): void;
} {
  let wantedTechnologies: string[] = [];
  let snapshot: TagEvent | undefined;
  let lastTag: PhysicalTag | null = null;
  let hasReadEmptyTag = false;

  function discover(tag: PhysicalTag): TagEvent {
    return snapshotOf(chip.missesRecords ? { ...tag, records: [] } : tag);
  }

  function connect(tag: PhysicalTag): void {
    if (!chip.request) return;
    chip.heldTag = tag;
    lastTag = tag;
    hasReadEmptyTag = false;
    snapshot = discover(tag);
    const technology = TECHNOLOGY[tag.kind];
    const isConnected =
      wantedTechnologies.includes(technology) && !chip.losesContact;
    answerRequest(chip, null, isConnected ? technology : null);
  }

  function readLaunchIntent(answer: Answer): void {
    if (chip.launchTag) connect(chip.launchTag);
    answer(null, chip.launchTag && snapshotOf(chip.launchTag));
  }

  const methods = {
    start: readLaunchIntent,
    getLaunchTagEvent: readLaunchIntent,
    isEnabled: (answer: Answer) => answer(null, chip.state === 'on'),
    hasTagEventRegistration: (answer: Answer) =>
      answer(null, chip.registration !== null),
    getTag: (_readNdef: boolean, answer: Answer) => answer(null, snapshot),
    registerTagEvent(options: object, answer: Answer) {
      chip.registration = options;
      answer();
    },
    requestTechnology(
      technologies: string[],
      _options: object,
      answer: Answer,
    ) {
      if (chip.isInSession)
        return answer('You can only issue one request at a time');
      wantedTechnologies = technologies;
      chip.isInSession = true;
      chip.request = answer;
    },
    cancelTechnologyRequest(answer: Answer) {
      answerRequest(chip, 'cancelled');
      chip.isInSession = false;
      chip.heldTag = null;
      answer();
    },
    close(answer: Answer) {
      if (!chip.isInSession) return answer('no tech request available');
      chip.isInSession = false;
      chip.heldTag = null;
      answer();
    },
    connect(_technologies: string[], answer: Answer) {
      if (chip.isInSession)
        return answer('You can only issue one request at a time');
      chip.isInSession = true;
      chip.heldTag = lastTag;
      if (chip.reconnectHelps) hasReadEmptyTag = false;
      answer();
    },
    getNdefMessage(answer: Answer) {
      const tag = heldTagOf(chip);
      if (tag.kind === 'unformatted') return answer('unsupported tag api');
      hasReadEmptyTag = tag.records.length === 0;
      answer(null, { ...snapshot, ndefMessage: nativeRecordsOf(tag) });
    },
    writeNdefMessage(bytes: number[], _options: object, answer: Answer) {
      if (hasReadEmptyTag)
        return answer('java.io.IOException: Tag is not ndef');
      if (bytes.length > heldTagOf(chip).capacity) {
        heldTagOf(chip).records = [];
        return answer('java.io.IOException');
      }
      store(chip, bytes);
      answer();
    },
    formatNdef(bytes: number[], _options: object, answer: Answer) {
      store(chip, bytes);
      answer();
    },
    makeReadOnly(answer: Answer) {
      heldTagOf(chip).isLocked = !chip.refusesLock;
      answer(null, !chip.refusesLock);
    },
  };

  return {
    methods,
    touch(tag) {
      const event = chip.registration
        ? NfcEvents.DiscoverTag
        : NfcEvents.DiscoverBackgroundTag;
      DeviceEventEmitter.emit(event, discover(tag));
      connect(tag);
    },
  };
}
