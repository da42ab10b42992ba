/* global document */
const audio = document.querySelector('audio');
const button = document.querySelector('button');
const status = document.querySelector('[role=status]');
const address = audio.src;

function isPlaying() {
  return !audio.paused && !audio.error;
}

function showState() {
  const { play, pause } = button.dataset;
  button.classList.toggle('playing', isPlaying());
  button.textContent = isPlaying() ? pause : play;
  status.textContent = audio.error ? status.dataset.failure : '';
}

// Browsers replay what they hold for an address. A new one makes them ask the
// server, so that a page left open never repeats an old dose.
function forgetRecording() {
  audio.src = `${address}?at=${Date.now()}`;
  showState();
}

function play() {
  if (audio.error) forgetRecording();
  audio.play().catch(showState);
}

for (const event of ['play', 'pause', 'error']) {
  audio.addEventListener(event, showState);
}
audio.addEventListener('ended', forgetRecording);
button.hidden = false;
button.addEventListener('click', () => (isPlaying() ? audio.pause() : play()));
