import {
  posterRecord,
  textRecord,
  uriRecord,
  utf8,
  wellKnownRecord,
} from '../../dev/sampleRecords';
import { readContent, textToSpeak } from './content';
import { TNF } from './ndef';

describe('reading records', () => {
  test('a text is parted from its language', () => {
    expect(readContent([textRecord('Κλειδιά 🔑', 'el-GR')]).texts).toEqual([
      { lang: 'el-GR', text: 'Κλειδιά 🔑' },
    ]);
  });

  test.each([
    ['big-endian with a mark', [0xfe, 0xff, 0, 0xd6, 0, 0x6c]],
    ['little-endian with a mark', [0xff, 0xfe, 0xd6, 0, 0x6c, 0]],
    ['without a mark', [0, 0xd6, 0, 0x6c]],
  ])('UTF-16 is read %s', (_form, bytes) => {
    const record = wellKnownRecord('T', [0x82, ...utf8('de'), ...bytes]);

    expect(readContent([record]).texts).toEqual([{ lang: 'de', text: 'Öl' }]);
  });

  test('text/plain is a text without a language', () => {
    const record = {
      tnf: TNF.mime,
      type: 'Text/Plain; charset=utf-8',
      payload: utf8('Flour'),
    };

    expect(readContent([record]).texts).toEqual([{ lang: '', text: 'Flour' }]);
  });

  test('a URI gets its abbreviated start back', () => {
    const record = wellKnownRecord('U', [4, ...utf8('example.com')]);

    expect(readContent([record]).uris).toEqual(['https://example.com']);
  });

  test('a Smart Poster gives its title and address', () => {
    const poster = posterRecord(
      uriRecord('tel:112'),
      wellKnownRecord('act', [0]),
      textRecord('Help'),
    );

    expect(readContent([poster])).toEqual({
      texts: [{ lang: 'en', text: 'Help' }],
      uris: ['tel:112'],
      others: [],
    });
  });

  test.each([
    [
      'text with a byte that is not UTF-8',
      wellKnownRecord('T', [0, 0xbd, ...utf8(' tablet')]),
    ],
    ['text that ends inside its language', wellKnownRecord('T', utf8('Salt'))],
    ['a damaged Smart Poster', wellKnownRecord('Sp', [0xd1, 1, 40])],
  ])('%s is neither spoken nor taken for blank', (_name, record) => {
    expect(readContent([record])).toEqual({
      texts: [],
      uris: [],
      others: ['other'],
    });
  });
});

describe('choosing the text to speak', () => {
  const ENGLISH = { lang: 'en', text: 'Exit' };
  const AUSTRIAN = { lang: 'de-AT', text: 'Ausgang' };

  test('the app’s language is preferred', () => {
    expect(textToSpeak([ENGLISH, AUSTRIAN], 'de')).toEqual(AUSTRIAN);
  });

  test('without the app’s language, the tag’s first is used', () => {
    expect(textToSpeak([AUSTRIAN, ENGLISH], 'ja')).toEqual(AUSTRIAN);
  });

  test('texts in the same language are read in order', () => {
    const texts = [ENGLISH, AUSTRIAN, { lang: 'EN', text: 'Mind the step' }];

    expect(textToSpeak(texts, 'en').text).toBe('Exit\nMind the step');
  });

  test.each(['', '??', 'default', 'und'])(
    'the code "%s" means the app’s language',
    lang => {
      expect(textToSpeak([{ lang, text: 'Sól' }], 'pl').lang).toBe('pl');
    },
  );
});
