import { waitFor } from '@testing-library/react-native';
import { launchReview } from '../support/reportRecords';
import { pressButton } from '../support/testApp';

it('stores the new maintenance date for offline scans after a report is sent', async () => {
  const app = await launchReview();
  await app.waitForReferenceData('deviceIndex');
  app.device.nextMaintenanceAt = '2040-01-01';

  await pressButton('Submit report');

  const { contents } = app.platform.files;
  await waitFor(() => expect([...contents.values()].join()).toContain('2040-01-01'));
});
