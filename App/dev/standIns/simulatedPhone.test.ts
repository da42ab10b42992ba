import { createTestPhone } from './createTestPhone';
import { blankTag, linkTag } from './tags';

const url = 'https://tapeko.test/p/harbour-lens';
const texts = { prompt: 'Hold a tag', describeError: String };
const readUid = async held => held.uid;

jest.useFakeTimers();

async function openPhone(options = {}) {
  const phone = createTestPhone(options);
  const heard = [];
  phone.services.nfc.onTag(tag => heard.push(tag.uid));
  phone.services.links.onUrl(link => heard.push(link));
  await phone.services.nfc.start();
  return { phone, heard };
}

describe('a held tag', () => {
  test('goes to the waiting scan alone', async () => {
    const { phone, heard } = await openPhone();
    const tag = blankTag();
    const scan = phone.services.nfc.runSession(texts, readUid);

    phone.hold(tag);

    expect(await scan).toBe(tag.uid);
    expect(heard).toEqual([]);
  });

  test('is heard unasked on Android', async () => {
    const { phone, heard } = await openPhone();
    const tag = linkTag(url);

    phone.hold(tag);

    expect(heard).toEqual([tag.uid]);
  });

  test('arrives unasked as a link on an iPhone', async () => {
    const { phone, heard } = await openPhone({ reading: 'systemSheet' });

    phone.hold(linkTag(url));

    expect(heard).toEqual([url]);
  });

  test('is not noticed while NFC is off', async () => {
    const { phone, heard } = await openPhone({ nfc: 'off' });

    phone.hold(blankTag());

    expect(heard).toEqual([]);
  });

  test('gives a closed app its launch link once', async () => {
    const { phone } = await openPhone();
    phone.close();

    phone.hold(linkTag(url));

    expect(await phone.services.links.takeLaunchUrl()).toBe(url);
    expect(await phone.services.links.takeLaunchUrl()).toBeNull();
  });
});

describe('a waiting scan', () => {
  test('is cancelled by the next one', async () => {
    const { nfc } = createTestPhone().services;
    const first = nfc.runSession(texts, readUid);

    void Promise.allSettled([nfc.runSession(texts, readUid)]);

    await expect(first).rejects.toThrow('cancelled');
  });

  test('times out after a minute', async () => {
    const scan = createTestPhone().services.nfc.runSession(texts, readUid);

    jest.advanceTimersByTime(60_000);

    await expect(scan).rejects.toThrow('timeout');
  });
});

describe('a killed app', () => {
  test('finds what it stored at the next launch', async () => {
    const phone = createTestPhone();
    await phone.services.storage.set({ memo: 'soup' });

    phone.close();

    expect(await phone.services.storage.get('memo')).toBe('soup');
  });

  test('stores nothing more', async () => {
    const phone = createTestPhone();
    const { storage } = phone.services;
    phone.close();

    storage.set({ memo: 'soup' });

    expect(await phone.services.storage.keys()).toEqual([]);
  });

  test('gets no answer to a call under way', async () => {
    const phone = createTestPhone();
    const settled = jest.fn();
    phone.services.nfc.runSession(texts, readUid).then(settled, settled);

    phone.close();
    await jest.runAllTimersAsync();

    expect(settled).not.toHaveBeenCalled();
  });

  test('hears no more events', () => {
    const phone = createTestPhone();
    const listener = jest.fn();
    phone.services.network.onOnlineChange(listener);
    phone.close();

    phone.set({ offline: true });

    expect(listener).not.toHaveBeenCalled();
  });

  test('leaves a recording that cannot be measured', async () => {
    const phone = createTestPhone();
    await phone.services.recorder.start('/documents/take.m4a');
    phone.speakIntoMicrophone('Lentil soup', 3000);

    phone.close();

    expect(
      await phone.services.recorder.measure('/documents/take.m4a'),
    ).toBeNull();
  });
});

test('a reinstall erases storage and files', async () => {
  const phone = createTestPhone();
  await phone.services.storage.set({ memo: 'soup' });
  await phone.services.files.writeText('/documents/take.m4a', 'Lentil soup');

  await phone.reinstall();

  expect(await phone.services.storage.keys()).toEqual([]);
  expect(await phone.services.files.list('/documents')).toEqual([]);
});
