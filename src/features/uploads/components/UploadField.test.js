import { act, screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { renderScreen } from '../../../../test/renderScreen';
import { FormScreen, useApiForm } from '../../../components';
import { yup } from '../../../utils/validation';
import UploadField from './UploadField';

const FILE = { uri: 'file:///scan.jpg', name: 'scan.jpg', type: 'image/jpeg' };
const UPLOAD = {
  id: 'upload-1',
  url: 'https://api.example.org/uploads/upload-1',
  fileName: 'scan.jpg',
  contentType: 'image/jpeg',
};

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

const renderForm = async () => {
  const onSubmit = jest.fn();
  const UploadScreen = () => {
    const form = useApiForm({ schema: yup.object(), defaultValues: { files: [] }, onSubmit });
    return (
      <FormScreen form={form} title="License">
        <UploadField form={form} name="files" label="Scan" />
      </FormScreen>
    );
  };
  const runtime = await renderScreen(UploadScreen, { responses: { 'POST /uploads': UPLOAD } });
  return { ...runtime, onSubmit };
};

const addFile = async ({ filePicker }) => {
  filePicker.pickFile.mockResolvedValue(FILE);
  await pressButton(/Add a file/);
  await pressButton('Choose a file');
};

test.each([
  ['Take a photo', services => services.imagePicker.takePhoto],
  ['Choose from photos', services => services.imagePicker.pickPhoto],
  ['Choose a file', services => services.filePicker.pickFile],
])('"%s" adds the upload to the form', async (source, getPicker) => {
  const { services, onSubmit } = await renderForm();
  getPicker(services).mockResolvedValue(FILE);

  await pressButton(/Add a file/);
  await pressButton(source);
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ files: [UPLOAD] });
});

test('an attached file opens in the viewer', async () => {
  const { services } = await renderForm();
  await addFile(services);

  await pressButton('scan.jpg');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('a removed file is not submitted', async () => {
  const { services, onSubmit } = await renderForm();
  await addFile(services);

  await pressButton('Remove scan.jpg');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ files: [] });
});

test('a cancelled picker uploads nothing', async () => {
  const { getRequestBodies } = await renderForm();

  await pressButton(/Add a file/);
  await pressButton('Take a photo');

  expect(getRequestBodies('POST /uploads')).toEqual([]);
});

test('a denied permission offers only the file picker', async () => {
  const { services } = await renderForm();
  services.imagePicker.takePhoto.mockRejectedValue({ code: 'permission_denied' });

  await pressButton(/Add a file/);
  await pressButton('Take a photo');

  expect(await screen.findByText(/choose a file instead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

test('shows the progress of the upload', async () => {
  const { server, services } = await renderForm();
  server.onPost('/uploads').reply(() => new Promise(() => {}));
  await addFile(services);

  act(() => server.history.post[0].onUploadProgress({ progress: 0.4 }));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('a failed upload is retried without picking the file again', async () => {
  const { server, services } = await renderForm();
  server.onPost('/uploads').networkError();
  await addFile(services);
  server.onPost('/uploads').reply(201, UPLOAD);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Remove scan.jpg' })).toBeOnTheScreen();
  expect(services.filePicker.pickFile).toHaveBeenCalledTimes(1);
});

test('a refused file shows the reason', async () => {
  const { server, services } = await renderForm();
  server.onPost('/uploads').reply(replyWithError(422, 'file_too_large', { maxMegabytes: 20 }));

  await addFile(services);

  expect(await screen.findByText('The file is larger than 20 MB.')).toBeOnTheScreen();
});

test('the form is not submitted while its file is uploading', async () => {
  const { server, services, onSubmit } = await renderForm();
  server.onPost('/uploads').reply(() => new Promise(() => {}));
  await addFile(services);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/still uploading/);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('the form is submitted after a failed upload is discarded', async () => {
  const { server, services, onSubmit } = await renderForm();
  server.onPost('/uploads').networkError();
  await addFile(services);

  await pressButton('Discard');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ files: [] });
});
