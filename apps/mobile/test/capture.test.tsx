/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { runReader } from '../src/lib/reader';
import { inImageQueue } from '../src/lib/scanner/jobs';
import { appJournal, launchApp, startApp } from './launchApp';
import { cached, deskPhoto } from './photos';
import { press } from './press';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { cached, deskPhoto } = require('./photos');
  const takePictureAsync = async () => cached('shot.jpg', deskPhoto());
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync }));
      useEffect(() => onCameraReady(), []);
      return null;
    },
  };
});

const NOT_ASKED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

function answerPermission(module, answer) {
  module.getCameraPermissionsAsync.mockResolvedValue(NOT_ASKED);
  module.requestCameraPermissionsAsync.mockResolvedValue(answer);
}

const picked = (name) => ({ assets: [{ uri: cached(name, deskPhoto()).uri, fileName: name }] });
const savedImages = () =>
  appJournal()
    .entries('questions')
    .flatMap(({ record }) => record.imageInfo);

/** A restart throws away the fake timers, and a scan that was waiting on one would block the queue. */
async function finishScans() {
  const idle = jest.fn();
  void inImageQueue(idle);
  await waitFor(() => expect(idle).toHaveBeenCalled());
}

beforeEach(() => jest.clearAllMocks());
afterEach(finishScans);

test('with the camera denied, a library photo is scanned and saved', async () => {
  const pick = picked('page.jpg');
  answerPermission(Camera, NOT_ASKED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(pick);
  await launchApp({}, '/add');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await press('Scan');
  await screen.findByText(/Camera permission was denied/);
  await press('Library');
  await press('Use scan');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Use scan' })).toBeNull());
  await press('Save');
  await screen.findByRole('button', { name: 'Show answer' });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ orderedSelection: true, selectionLimit: 10 }),
  );
  expect(savedImages()).toMatchObject([
    { recipe: { filter: 'clean', corners: expect.any(Array) } },
  ]);
  expect(new File(pick.assets[0].uri).exists).toBe(false);
});

test('the in-app camera saves a shot as a scanned question', async () => {
  answerPermission(Camera, { granted: true });
  await launchApp();
  for (const name of ['Photograph questions', 'Take photo', 'Done (1)', 'Save page as 1 question'])
    await press(name);
  await screen.findByText('1 question saved');
  expect(savedImages()).toMatchObject([{ recipe: { corners: expect.any(Array) } }]);
});

test('the main loop: photo, scan, save, Today, review, reflection, and detail after a restart', async () => {
  answerPermission(Camera, { granted: true });
  await launchApp();
  for (const name of ['Add', 'Scan', 'Take photo', 'Use scan']) await press(name);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Use scan' })).toBeNull());
  await press('Save');
  await screen.findByRole('button', { name: 'Review now' });
  for (const name of ['Back', 'Start review', 'Show answer']) await press(name);
  const parts = ['Why I missed it', 'Concept I forgot', 'Correct method'];
  for (const part of parts) fireEvent.changeText(screen.getByLabelText(part), `My words: ${part}`);
  for (const name of [/^Good/, 'Done']) await press(name);
  await screen.findByText('Nothing due — add a question');
  const [{ record }] = appJournal().entries('questions');
  screen.unmount();
  await finishScans();

  await startApp(`/question/${record.id}`);
  expect(await screen.findByText('Due tomorrow')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Zoom into question image 1' })).toBeVisible();
  await press('Show answer');
  for (const part of parts) expect(await screen.findByText(`My words: ${part}`)).toBeVisible();
});

test('a camera denied for good leads to Settings, and a missing one says so', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  answerPermission(ImagePicker, BLOCKED);
  await launchApp({}, '/add');
  await press('Camera');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  answerPermission(ImagePicker, { granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Failed to resolve activity'));
  await press('Try again');
  expect(await screen.findByText(/No camera was found/)).toBeVisible();
});

test('a pick during which the system ended the app returns to its form', async () => {
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  await launchApp({}, '/add');
  fireEvent.changeText(screen.getByLabelText('Question'), 'Half typed');
  await press('Choose photos');
  await waitFor(async () => {
    const [name] = await appJournal().noteNames('drafts/');
    expect(JSON.parse(await appJournal().readNoteText(name)).draft.picking).toBeDefined();
  });
  screen.unmount();
  await finishScans();

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(picked('late.jpg'));
  await startApp();
  expect(await screen.findByDisplayValue('Half typed')).toBeVisible();
  await press('Save');
  await screen.findByRole('button', { name: 'Show answer' });
  expect(savedImages()).toHaveLength(1);
});

test('Files brings a ticked page of a PDF in as it is, though the reader is restarted meanwhile', async () => {
  answerPermission(Camera, { granted: true });
  const { uri } = cached('Mock 2.pdf', '%PDF');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: [new File(uri)] });
  let open;
  const jobs = {
    openPdf: (id) => ((open = id), { pages: 2 }),
    drawPdfPage: (id) => (id === open ? { bytes: deskPhoto(), width: 300, height: 400 } : null),
    readPdfPage: (id) => (id === open ? { width: 300, height: 400, runs: [] } : null),
  };
  const missing = runReader.getMockImplementation();
  runReader.mockImplementation(async (job, args) => (jobs[job] ?? missing)(...args));
  await launchApp();
  for (const name of ['Photograph questions', 'Files']) await press(name);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 2' }));
  open = undefined;
  for (const name of ['Add 1 page', 'Save page as 1 question']) await press(name);

  expect(await screen.findByText('Mock 2 · page 2')).toBeVisible();
  expect(savedImages()).toMatchObject([{ recipe: { corners: null, filter: 'original' } }]);
  expect(new File(uri).exists).toBe(false);
  runReader.mockImplementation(missing);
});
