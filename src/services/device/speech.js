import * as Speech from 'expo-speech';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { cutText } from '../../utils/cutText.js';

const LANGUAGE = 'en-US';
// A browser with no voices never answers.
const VOICES_TIMEOUT_MS = 3000;

// A browser says where a voice runs; Android says so only in the voice's name.
const isOnDevice = ({ localService, identifier }) => localService ?? !/network/i.test(identifier);

/** The options that keep the text on the device. Every iOS voice does. */
async function chooseVoice() {
  // The app's own audio session obeys the silent switch, and stops the user's music for good.
  if (Platform.OS === 'ios') return { language: LANGUAGE, useApplicationAudioSession: false };
  const voices = await pTimeout(Speech.getAvailableVoicesAsync(), {
    milliseconds: VOICES_TIMEOUT_MS,
  });
  const english = voices.filter((voice) => /^en/i.test(voice.language) && isOnDevice(voice));
  const voice = english.find(({ language }) => language === LANGUAGE) ?? english[0];
  if (!voice) throw new Error('The device has no English voice of its own.');
  return { language: voice.language, voice: voice.identifier };
}

const say = (text, options) =>
  new Promise((resolve, reject) => {
    Speech.speak(text, { ...options, onDone: resolve, onStopped: resolve, onError: reject });
  });

let current = null;

/**
 * Starts to read `text` aloud, in place of whatever was being read. `finished` resolves when the
 * reading ends or is stopped, and rejects if the device cannot speak.
 */
export function readAloud(text) {
  current?.stop();
  let onStop;
  const stopped = new Promise((resolve) => (onStop = resolve));
  const reading = {
    stop() {
      if (current !== reading) return;
      current = null;
      onStop();
      Speech.stop();
    },
  };
  current = reading;

  async function speak() {
    const options = await chooseVoice();
    if (current !== reading) return;
    const longest = Speech.maxSpeechInputLength;
    const pieces = cutText(text, { shortest: longest / 2, longest });
    await Promise.all(pieces.map((piece) => say(piece.text, options)));
  }
  const finished = Promise.race([speak(), stopped]).finally(reading.stop);
  return { finished, stop: reading.stop };
}
