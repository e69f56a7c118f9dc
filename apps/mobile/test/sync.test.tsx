// The whole app as on a phone, syncing with the in-memory stand-in.
import { groupChanges } from '@mistake-journal/shared';
import { aQuestion, StandInServer } from '@mistake-journal/shared/testing';
import axios, { AxiosError } from 'axios';
import { screen, waitFor } from 'expo-router/testing-library';
import { startApp, storeJournal } from './launchApp';

jest.unmock('../src/features/sync/useSync');

test('it pushes, pulls, and uploads an image by its file address', async () => {
  const journal = await storeJournal();
  const jpeg = Uint8Array.from([0xff, 0xd8, 0xff, 0xd9]);
  await journal.files.write('images', 'page.jpg', jpeg);
  await journal.transact((transaction) =>
    transaction.save('questions', aQuestion({ imagePaths: ['page.jpg'] })),
  );
  const server = new StandInServer(journal.entries('users')[0].record);
  const questions = [aQuestion({ text: 'From the tablet' })];
  await server.answer({ method: 'post', path: '/sync/push', body: { questions } });

  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  axios.defaults.adapter = async (config) => {
    const { method = 'get', url: path = '', params, data } = config;
    const query = params && { ...params, since: String(params.since) };
    const body = path === '/media' ? { file: jpeg, path: 'page.jpg' } : data && JSON.parse(data);
    const answer = await server.answer({ method, path, query, body });
    const response = { ...answer, data: answer.body, statusText: '', headers: {}, config };
    if (answer.status >= 400) throw new AxiosError('Refused', undefined, config, {}, response);
    return response;
  };

  await startApp();
  await screen.findByText('From the tablet');
  await waitFor(() => expect(server.images().size).toBe(1));
  await screen.findByText('Synced');
  expect(groupChanges(server.changes()).questions).toHaveLength(2);
  const uri = await journal.files.uri('images', 'page.jpg');
  expect(append).toHaveBeenCalledWith('file', { uri, name: 'page.jpg', type: 'image/jpeg' });
});
