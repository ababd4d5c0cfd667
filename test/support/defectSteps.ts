import { screen } from '@testing-library/react-native';
import { buildDevice } from './records';
import { enterText, launchApp, pressButton } from './testApp';

/** Opens a blank form for the device AC-1. The fleet also has AC-2. */
export async function openDefectForm() {
  const devices = [buildDevice({ serialNo: 'AC-1' }), buildDevice({ serialNo: 'AC-2' })];
  const formPath = `defects/new?deviceId=${devices[0].id}`;
  const app = await launchApp({ path: formPath, records: { devices } });
  await screen.findByLabelText('Description');
  return { ...app, formPath };
}

export async function takePhoto() {
  await pressButton('Add photo of AC-1');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Save defect', disabled: false });
}

export async function pickFromLibrary(app, files) {
  app.platform.media.librarySelection = files;
  await pressButton(`Add ${files[0].kind} of AC-1`);
  await pressButton('Choose from library');
}

export async function saveDefect(description = 'Oil leak') {
  await enterText('Description', description);
  await pressButton('Save defect');
}

export function listAttachmentFiles(app) {
  return [...app.platform.files.contents.keys()].filter((path) => path.startsWith('attachments/'));
}
