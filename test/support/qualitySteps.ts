import { screen } from '@testing-library/react-native';
import { pressButton } from './testApp';

export async function takeNextPhoto(component) {
  await pressButton(`Next: ${component}`);
  await screen.findByRole('button', { name: `Photo 1 of ${component}` });
}
