// Android's limit. Its module refuses longer text and calls nothing back.
export const maxSpeechInputLength = 4000;

/** For tests: what is waiting to be said, as `{ text, options }`. */
export const speechQueue = [];

/** For tests: the device reaches the end of what it was given. */
export const finishSpeaking = () =>
  speechQueue.splice(0).forEach(({ options }) => options.onDone());

export const getAvailableVoicesAsync = jest.fn(async () => [
  { identifier: 'de-de-x-nfh-local', language: 'de-DE' },
  { identifier: 'en-us-x-sfg-network', language: 'en-US' },
  { identifier: 'en-us-x-sfg-local', language: 'en-US' },
]);

export function speak(text, options) {
  if (text.length <= maxSpeechInputLength) speechQueue.push({ text, options });
}

export async function stop() {
  speechQueue.splice(0).forEach(({ options }) => options.onStopped());
}
