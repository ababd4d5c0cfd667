import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useQualityFiles } from '../../hooks/quality/useQualityFiles';
import { QualityFileCard } from '../quality/QualityFileCard';

const MAX_FILE_COUNT = 2;

/** The first quality files in progress, so that an inspector resumes one with a single tap. */
export function RecentQualityFiles(): ReactElement[] {
  const navigation = useNavigation();
  const files = useQualityFiles('in_progress', '').data ?? [];

  return files
    .slice(0, MAX_FILE_COUNT)
    .map((file) => (
      <QualityFileCard
        key={file.qrCode}
        file={file}
        onPress={() => navigation.navigate('QualityFile', { qrCode: file.qrCode })}
      />
    ));
}
