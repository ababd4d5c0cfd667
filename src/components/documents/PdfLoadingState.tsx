import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DownloadProgress } from '../../platform/documentAdapter';
import { colors, sizes, spacing } from '../../theme';
import { formatFileSize } from '../../utils/fileSizes';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { ProgressBar } from '../display/ProgressBar';
import { BottomBar } from '../layout/BottomBar';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const LINE_WIDTHS = ['100%', '94%', '98%', '62%'] as const;

type Props = { progress?: DownloadProgress | null };

function DownloadStatus({ bytesWritten, totalBytes }: DownloadProgress): ReactElement {
  const hasTotal = totalBytes > 0;
  const amounts = hasTotal ? [bytesWritten, totalBytes] : [bytesWritten];
  return (
    <BottomBar>
      <CardHeader
        icon="cloud-download"
        title="Downloading"
        subtitle={bytesWritten > 0 ? amounts.map(formatFileSize).join(' of ') : 'Connecting…'}
      />
      <ProgressBar
        accessibilityLabel="Download progress"
        fraction={hasTotal ? bytesWritten / totalBytes : 0}
      />
    </BottomBar>
  );
}

/** A page-shaped skeleton, with the progress of the download if one is running. */
export function PdfLoadingState({ progress }: Props): ReactElement {
  const paragraph = LINE_WIDTHS.map((width) => <SkeletonBlock key={width} width={width} />);
  return (
    <View style={styles.container}>
      <Skeleton style={styles.skeleton}>
        <Card style={styles.page}>
          <SkeletonBlock width="55%" height={spacing.xxl} />
          {paragraph}
          <SkeletonBlock height={sizes.illustration} />
          {paragraph}
        </Card>
      </Skeleton>
      {progress && <DownloadStatus {...progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
  skeleton: { flex: 1, overflow: 'hidden', padding: spacing.lg },
  page: { gap: spacing.lg, padding: spacing.xxl },
});
