import { MAX_ATTACHMENT_BYTES } from '@binnacle/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMemoryUploads,
  PROCESSING_DELAY_MS,
  UPLOAD_DELAY_MS,
} from '../../../test/app/memoryUploads';
import {
  press,
  renderConversation,
  settle,
} from '../../../test/app/renderConversation';
import { wholeRun } from '../../../test/app/runScripts';
import { startScriptedServer } from '../../../test/app/scriptedServer';
import { signedInPlatform } from '../../../test/app/testPlatform';
import { MODAL_DISMISSAL_MS } from '../../components/modalTransitions';

jest.useFakeTimers();

const SEND_ROUTE = 'POST /conversations/:id/messages';

let server;
let platform;
let uploads;

beforeEach(async () => {
  server = startScriptedServer();
  platform = await signedInPlatform(server);
  uploads = createMemoryUploads(server);
  platform.files.uploadFile = uploads.uploadFile;
  await renderConversation(platform);
});

function createFile(name = 'lease.pdf', sizeBytes = 2048) {
  return {
    name,
    sizeBytes,
    body: { uri: `file:///${name}`, name, type: 'application/pdf' },
  };
}

async function pickFiles(files = [createFile()]) {
  platform.files.pickDocuments.mockResolvedValueOnce(files);
  await press('Attach files');
  await press(/^Files/);
  await settle(undefined, MODAL_DISMISSAL_MS);
}

const finishProcessing = () =>
  settle(undefined, UPLOAD_DELAY_MS + PROCESSING_DELAY_MS + 10);

async function attachFile(file = createFile()) {
  await pickFiles([file]);
  await finishProcessing();
}

const typeQuestion = () =>
  fireEvent.changeText(screen.getByLabelText('Message'), 'What is the rent?');

const getSentIds = () =>
  server.requests(SEND_ROUTE).map(({ body }) => body.attachmentIds);

test('a chip goes from uploading through processing to ready', async () => {
  await pickFiles();
  await settle(undefined, UPLOAD_DELAY_MS / 2);
  expect(screen.getByText('Uploading · 50%')).toBeOnTheScreen();
  await settle(undefined, UPLOAD_DELAY_MS);
  expect(screen.getByText('Processing · 2 KB')).toBeOnTheScreen();
  await settle(undefined, PROCESSING_DELAY_MS);
  expect(screen.getByText('Ready · 2 KB')).toBeOnTheScreen();
});

test('a file over the size limit is rejected before upload', async () => {
  await pickFiles([createFile('video.mov', MAX_ATTACHMENT_BYTES + 1)]);
  expect(
    screen.getByText(
      'video.mov (25.1 MB) is too large. Each file can be up to 25 MB.',
    ),
  ).toBeOnTheScreen();
  expect(uploads.uploadFile).not.toHaveBeenCalled();
});

test('a file of exactly the size limit is uploaded', async () => {
  await attachFile(createFile('scan.pdf', MAX_ATTACHMENT_BYTES));
  expect(screen.getByText('Ready · 25 MB')).toBeOnTheScreen();
});

test('a sixth file is rejected before upload', async () => {
  await pickFiles([...'abcdef'].map(letter => createFile(`${letter}.pdf`)));
  expect(screen.getByText(/up to 5 files. Left out: f.pdf/)).toBeOnTheScreen();
  await settle(undefined, 6 * UPLOAD_DELAY_MS);
  expect(uploads.uploadFile).toHaveBeenCalledTimes(5);
});

test('the photo picker is limited to the free slots', async () => {
  await attachFile();
  await press('Attach files');
  await press(/^Photos/);
  await settle(undefined, MODAL_DISMISSAL_MS);
  expect(platform.files.pickPhotos).toHaveBeenCalledWith(4);
});

test('Send is disabled during an upload', async () => {
  typeQuestion();
  await pickFiles();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a file that is still processing is sent', async () => {
  typeQuestion();
  await pickFiles();
  await settle(undefined, UPLOAD_DELAY_MS);
  await press('Send');
  expect(getSentIds()).toEqual([[expect.any(String)]]);
});

test('a sent file moves from the composer to its message', async () => {
  typeQuestion();
  await attachFile();
  await press('Send');
  expect(screen.getByText('lease.pdf')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove lease.pdf')).toBeNull();
});

test('Run again sends the same files', async () => {
  typeQuestion();
  await attachFile();
  await press('Send');
  await settle(() => server.replay(wholeRun));
  await press('Run again');
  const storedIds = [...uploads.stored.keys()];
  expect(getSentIds()).toEqual([storedIds, storedIds]);
});

test('Retry repeats a failed upload', async () => {
  const error = { code: 'too_many', message: 'Too many uploads.' };
  uploads.uploadFile.mockResolvedValueOnce({ status: 429, json: { error } });
  await attachFile();
  expect(screen.getByText('Failed · Too many uploads.')).toBeOnTheScreen();
  await press('Retry');
  await finishProcessing();
  expect(screen.getByText('Ready · 2 KB')).toBeOnTheScreen();
});

test('Retry repeats failed processing', async () => {
  uploads.results['lease.pdf'] = {
    state: 'failed',
    error: 'It took too long.',
  };
  await attachFile();
  expect(screen.getByText('Failed · It took too long.')).toBeOnTheScreen();
  delete uploads.results['lease.pdf'];
  await press('Retry');
  await finishProcessing();
  expect(screen.getByText('Ready · 2 KB')).toBeOnTheScreen();
});

test('an upload is repeated with a new token after a 401', async () => {
  const error = { code: 'expired', message: 'Expired.' };
  uploads.uploadFile.mockResolvedValueOnce({ status: 401, json: { error } });
  await attachFile();
  const [[first], [second]] = uploads.uploadFile.mock.calls;
  expect(second.accessToken).not.toBe(first.accessToken);
});

test('Remove aborts an upload', async () => {
  await pickFiles();
  await press('Remove lease.pdf');
  await finishProcessing();
  expect(screen.queryByText('lease.pdf')).toBeNull();
  expect(uploads.stored.size).toBe(0);
});

test('Remove deletes a stored file', async () => {
  await attachFile();
  await press('Remove lease.pdf');
  expect(uploads.stored.size).toBe(0);
});

test("a draft's files survive a restart", async () => {
  await attachFile();
  screen.unmount();
  await renderConversation(platform);
  expect(screen.getByLabelText('Remove lease.pdf')).toBeOnTheScreen();
});

test('"Build handler?" sends the typed question with the file', async () => {
  uploads.results['walk.gpx'] = { state: 'unsupported' };
  typeQuestion();
  await attachFile(createFile('walk.gpx'));
  await press('Build handler?');
  expect(server.requests(SEND_ROUTE)).toMatchObject([
    {
      body: { text: 'What is the rent?', attachmentIds: [expect.any(String)] },
    },
  ]);
});
