import { RENEWED_TOKEN_HEADER } from '@mistake-journal/shared';
import { AxiosError } from 'axios';
import { createApiClient } from './api';

/** A client whose every call gets this answer. */
function answering(answer, token = 'mine') {
  const credentials = { token: async () => token, onRenewed: jest.fn(), onRefused: jest.fn() };
  const client = createApiClient('http://localhost', credentials);
  const adapter = jest.fn(async (config) => {
    const response = { headers: {}, ...answer, config };
    if (answer.status < 400) return response;
    throw new AxiosError('Refused', undefined, config, undefined, response);
  });
  client.defaults.adapter = adapter;
  return { client, adapter, ...credentials };
}

test('a renewed token is reported with the one that it replaces', async () => {
  const { client, onRenewed } = answering({
    status: 200,
    headers: { [RENEWED_TOKEN_HEADER]: 'next' },
  });
  await client.get('/sync/pull');
  expect(onRenewed).toHaveBeenCalledWith('mine', 'next');
});

test('a refusal keeps its code, also when an image was asked for', async () => {
  const data = new TextEncoder().encode(
    '{"error":{"code":"account_deleted","message":"Gone."}}',
  ).buffer;
  const { client, onRefused } = answering({
    status: 401,
    data,
    headers: { 'content-type': 'application/json' },
  });
  await expect(client.get('/media/a.jpg', { responseType: 'arraybuffer' })).rejects.toThrow(
    'Gone.',
  );
  expect(onRefused).toHaveBeenCalledWith(
    'mine',
    expect.objectContaining({ code: 'account_deleted' }),
  );
});

test.each([
  [502, 'The server is down or restarting.'],
  [504, 'The server is down or restarting.'],
  [413, 'It is larger than the server accepts.'],
  [403, 'turned the request away.'],
])('a proxy’s %i is put in the learner’s words', async (status, words) => {
  const { client } = answering({ status, data: `<html><h1>${status}</h1>nginx</html>` });
  await expect(client.post('/media')).rejects.toThrow(words);
});

test('without a token nothing leaves the device', async () => {
  const { client, adapter } = answering({ status: 200 }, null);
  await expect(client.post('/sync/push', {})).rejects.toMatchObject({ status: 401 });
  expect(adapter).not.toHaveBeenCalled();
});
