import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from '../mediaAdapter';

export function NativeVideoPlayer({ source, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return <VideoView player={player} nativeControls style={StyleSheet.absoluteFill} />;
}
