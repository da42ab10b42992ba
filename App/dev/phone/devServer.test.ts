import { devServerUrl } from './devServer';

test('the dev server is on the host that Metro runs on', () => {
  const bundle = 'http://192.0.2.7:8081/dev/phone/index.bundle?platform=ios';

  expect(devServerUrl(bundle)).toBe('http://192.0.2.7:3000');
});

test('a bundle read from a file still gets a valid address', () => {
  const bundle = 'file:///var/Tapeko.app/main.jsbundle';

  expect(devServerUrl(bundle)).toBe('http://localhost:3000');
});
