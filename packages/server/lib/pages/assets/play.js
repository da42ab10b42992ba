/* global document */
const audio = document.querySelector('audio');
const button = document.querySelector('button');
const status = document.querySelector('[role=status]');

function showState() {
  const { play, pause } = button.dataset;
  button.textContent = audio.paused || audio.error ? play : pause;
  status.textContent = audio.error ? status.dataset.failure : '';
}

function play() {
  // Asks the server again, so that a page left open never plays an old dose.
  if (audio.currentTime === 0 || audio.ended || audio.error) audio.load();
  audio.play().catch(showState);
}

for (const event of ['play', 'pause', 'error']) {
  audio.addEventListener(event, showState);
}
button.hidden = false;
button.addEventListener('click', () =>
  audio.paused || audio.error ? play() : audio.pause(),
);
