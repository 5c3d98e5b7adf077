import { parseServerUrl } from '@/api/serverUrl';

const inRelease = (typed: string) => parseServerUrl(typed, false);

test.each(['192.168.1.20:3000', 'localhost:3000', 'study.local', 'record.example.org'])(
  'a release build reaches %s by HTTPS only',
  (address) => {
    expect(inRelease(address)).toBe(`https://${address}`);
    expect(() => inRelease(`http://${address}`)).toThrow('https://');
    expect(() => inRelease(`HTTP://${address}`)).toThrow('https://');
  },
);

test('the kind of build decides when the caller does not', () => {
  expect(parseServerUrl('localhost')).toBe('http://localhost');
  const release = jest.replaceProperty(globalThis as any, '__DEV__', false);
  const parsed = parseServerUrl('localhost');
  release.restore();
  expect(parsed).toBe('https://localhost');
});
