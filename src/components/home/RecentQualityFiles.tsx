import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useQualityFiles } from '../../hooks/quality/useQualityFiles';
import { AppText } from '../display/AppText';
import { QualityFileCard } from '../quality/QualityFileCard';

const MAX_FILE_COUNT = 2;

/** The quality files in progress that changed most recently. Renders nothing if there are none. */
export function RecentQualityFiles(): ReactElement | null {
  const navigation = useNavigation();
  const files = useQualityFiles('in_progress', '').data ?? [];
  if (files.length === 0) return null;

  return (
    <>
      <AppText role="heading" variant="row">
        Continue inspecting
      </AppText>
      {files.slice(0, MAX_FILE_COUNT).map((file) => (
        <QualityFileCard
          key={file.qrCode}
          file={file}
          onPress={() => navigation.navigate('QualityFile', { qrCode: file.qrCode })}
        />
      ))}
    </>
  );
}
