import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export type AlertSound = { playSound: () => Promise<void> };

export function createNativeAlertSound(): AlertSound {
  const player = createAudioPlayer(require('../../assets/order_alert.wav'));
  return {
    async playSound() {
      // Like a notification: silent on a silenced phone, and played over the shop's music.
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      // A player that has finished stays at the end.
      await player.seekTo(0);
      player.play();
    },
  };
}
