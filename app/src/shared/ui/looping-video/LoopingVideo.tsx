import { useIsFocused } from "expo-router";
import { useVideoPlayer, type VideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useForeground } from "@/lib/device/foreground";

type Props = { uri: string; fit: "contain" | "cover"; isPlaying: boolean; isMuted: boolean };

const direct = (player: VideoPlayer, shouldPlay: boolean, isMuted: boolean): void => {
  player.loop = true;
  // iOS would otherwise stop the listener's music, even for a muted video.
  player.audioMixingMode = "auto";
  player.muted = isMuted;
  if (shouldPlay) player.play();
  else player.pause();
};

/** Fills its parent, and stops whenever its screen is covered. */
export const LoopingVideo = ({ uri, fit, isPlaying, isMuted }: Props): ReactNode => {
  const player = useVideoPlayer(uri);
  // Phones pause a video when the app is left, and don't start it again.
  const { isForeground } = useForeground();
  const shouldPlay = useIsFocused() && isForeground && isPlaying;
  useEffect(() => direct(player, shouldPlay, isMuted), [player, shouldPlay, isMuted]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <VideoView
        player={player}
        contentFit={fit}
        nativeControls={false}
        playsInline
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  video: { width: "100%", height: "100%" },
});
