/** The fake camera's first picture comes a moment after its view does. */
export const cameraRunning = (page) =>
  page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
