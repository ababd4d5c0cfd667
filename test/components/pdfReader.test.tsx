import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { PdfReader } from '../../src/components/documents/PdfReader';
import { RuntimeContext } from '../../src/context/RuntimeContext';

jest.useFakeTimers();

it('reports a viewer that shows no page within a minute', () => {
  render(
    <RuntimeContext value={{ platform: { documents: { PdfViewer: () => null } } }}>
      <QueryClientProvider client={new QueryClient()}>
        <PdfReader localPath="manual.pdf" fileName="Manual" onDownloadAgain={jest.fn()} />
      </QueryClientProvider>
    </RuntimeContext>,
  );

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('The viewer stopped')).toBeOnTheScreen();
});
