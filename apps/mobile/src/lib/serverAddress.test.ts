import { parseServerAddress } from './serverAddress';

test.each([
  [' 192.168.1.20:4600 ', 'http://192.168.1.20:4600'],
  ['HTTP://Laptop.local:4600/', 'http://laptop.local:4600'],
  ['１０．０．０．２：４６００', 'http://10.0.0.2:4600'],
  ['[fd00::2]:4600', 'http://[fd00::2]:4600'],
  ['nas.home.arpa:4600', 'http://nas.home.arpa:4600'],
  ['journal.example.com', 'https://journal.example.com'],
  ['10.0.0.2.example.com', 'https://10.0.0.2.example.com'],
  ['https://example.com/journal/', 'https://example.com/journal'],
  ['http://localhost:4600/sign-in#code=ABCDE-FGHJK', 'http://localhost:4600'],
])('%s is read as %s', (typed, address) => expect(parseServerAddress(typed)).toBe(address));

test.each([
  ['', /Enter the server’s address/],
  ['my server', /Enter the server’s address/],
  ['ftp://example.com', /Enter the server’s address/],
  ['http://example.com', /https:\/\//],
  ['http://172.32.0.1', /https:\/\//],
])('"%s" is refused', (typed, message) => expect(() => parseServerAddress(typed)).toThrow(message));
