import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import type { DeviceCode } from '../../sync/deviceIndex';

const PADDING_PATTERN = /^[\s\p{Cc}]+|[\s\p{Cc}]+$/gu;

type ScannedCode = {
  code: DeviceCode | null;
  acceptPayload: (payload: string) => void;
  acceptSerialNo: (serialNo: string) => void;
  clearCode: () => void;
};

/** Holds the first scanned or typed code until it is cleared or the screen loses focus. */
export function useScannedCode(): ScannedCode {
  const { scanner } = usePlatform();
  const [code, setCode] = useState<DeviceCode | null>(null);
  // A ref, because the camera reports one code many times before the next render.
  const isLockedRef = useRef(false);

  const clearCode = useCallback(() => {
    isLockedRef.current = false;
    setCode(null);
  }, []);
  useFocusEffect(useCallback(() => clearCode, [clearCode]));

  function acceptCode(acceptedCode: DeviceCode): void {
    isLockedRef.current = true;
    setCode(acceptedCode);
  }

  return {
    code,
    clearCode,
    acceptSerialNo: (serialNo) => acceptCode({ serialNo }),
    acceptPayload: (payload) => {
      const qrCode = payload.replace(PADDING_PATTERN, '');
      if (isLockedRef.current || qrCode === '') return;
      scanner.playScanFeedback();
      acceptCode({ qrCode });
    },
  };
}
