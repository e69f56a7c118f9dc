// Reads a server's address as people type or paste it.

const ADDRESS =
  /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^#?\s]*)?([#?]\S*)?$/iu;

/** iOS allows plain HTTP to these only as far as `app.json` makes an exception for each. */
export const HOME_DOMAINS = ['lan', 'internal', 'home.arpa'];

const LOCAL_HOSTS = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  // The shared range that private overlay networks use.
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])(\.\d+){2}$/,
  /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/,
  /^[a-z][^.]*$/,
  /\.local$/,
];

/** Plain HTTP would show the token and the journal to the whole internet, so it is for home only. */
export function parseServerAddress(typed: string): string {
  const match = ADDRESS.exec(typed.normalize('NFKC').trim());
  if (!match) throw new Error('Enter the server’s address, such as 192.168.1.20:4600.');
  const [, typedScheme, typedHost, port = '', path = ''] = match;
  const host = typedHost.toLowerCase();
  const isLocal =
    LOCAL_HOSTS.some((pattern) => pattern.test(host)) ||
    HOME_DOMAINS.some((domain) => host.endsWith(`.${domain}`));
  const scheme = typedScheme?.toLowerCase() ?? (isLocal ? 'http' : 'https');
  if (scheme === 'http' && !isLocal) {
    throw new Error('A server outside your own network needs an https:// address.');
  }
  return `${scheme}://${host}${port}${path.replace(/(\/sign-in)?\/*$/, '')}`;
}
