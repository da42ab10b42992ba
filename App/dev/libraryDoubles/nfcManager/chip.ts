import { Ndef, type NdefRecord } from 'react-native-nfc-manager';

export type Answer = (error?: string | null, result?: unknown) => void;

export type PhysicalTag = {
  id: string;
  kind: 'ndef' | 'felica' | 'unformatted' | 'bankCard';
  records: NdefRecord[];
  capacity: number;
  isLocked: boolean;
  isLockable: boolean;
};

/** The state of the phone's NFC hardware, which a test may read and change. */
export type Chip = {
  state: 'on' | 'off' | 'absent';
  /** The error text that each named native method answers with. */
  faults: Record<string, string>;
  /** How long a call takes to reach native code. */
  latencyMs: number;
  /** The request that waits for a tag. */
  request: Answer | null;
  isInSession: boolean;
  heldTag: PhysicalTag | null;
  refusesLock: boolean;

  // Android only
  registration: object | null;
  launchTag: PhysicalTag | null;
  losesContact: boolean;
  /** Discovery misses the tag's records, as after a very brief touch. */
  missesRecords: boolean;
  /** Whether reconnecting lets a write follow the live read of an empty tag. */
  reconnectHelps: boolean;

  // iOS only
  /** Every line that the system's sheet has shown. */
  sheetTexts: string[];
  /** How long the sheet takes to close. A real one takes about 3,000 ms. */
  sheetCloseMs: number;
  /** Core NFC never reports that the sheet has closed. */
  sheetHangs: boolean;
};

export function createChip(): Chip {
  return {
    state: 'on',
    faults: {},
    latencyMs: 0,
    request: null,
    isInSession: false,
    heldTag: null,
    registration: null,
    launchTag: null,
    losesContact: false,
    missesRecords: false,
    reconnectHelps: true,
    refusesLock: false,
    sheetTexts: [],
    sheetCloseMs: 0,
    sheetHangs: false,
  };
}

/** A blank NTAG213, unless told otherwise. */
export function physicalTag(changes: Partial<PhysicalTag> = {}): PhysicalTag {
  return {
    id: '04A1B2C3D4E580',
    kind: 'ndef',
    records: [],
    capacity: 137,
    isLocked: false,
    isLockable: true,
    ...changes,
  };
}

export function answerRequest(chip: Chip, ...answer: Parameters<Answer>): void {
  chip.request?.(...answer);
  chip.request = null;
}

/** Native code gives a record's type as bytes. */
export function nativeRecordsOf({ records }: PhysicalTag): NdefRecord[] {
  return records.map(record => ({
    ...record,
    type: Ndef.util.stringToBytes(String(record.type)),
  }));
}

export function heldTagOf({ heldTag }: Chip): PhysicalTag {
  if (!heldTag) throw new Error('No tag is connected');
  return heldTag;
}

export function store(chip: Chip, bytes: number[]): void {
  heldTagOf(chip).records = Ndef.decodeMessage(bytes);
}
