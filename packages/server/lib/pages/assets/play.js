/* global document, window */
const SERVER_TIMEOUT_MS = 8000;
const SPEECH_START_MS = 2000;
const ANNOUNCEMENT_MS = 3000;
const BACK_SECONDS = 10;
const NEAR_DAYS = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

const audio = document.querySelector('#recording');
const pill = document.querySelector('.pill');
const player = document.querySelector('.player');
const badge = document.querySelector('.badge');
const status = document.querySelector('[role=status]');
const strings = JSON.parse(player.dataset.strings);
const { lang } = document.documentElement;
const { navigator, speechSynthesis } = window;

/** Cancels the Play that is under way. It is null while the page is paused. */
let playback = null;
/** Whether the server has confirmed the recording since the last pause. */
let isChecked = false;
/** A warning is said once for each time through the recording, not after every pause. */
let heardWarning = null;

function showLabel(label) {
  for (const span of pill.children) span.hidden = span.dataset.label !== label;
}

function showStatus(message) {
  status.textContent = message;
  status.scrollIntoView({ block: 'nearest' });
}

function formatTime(seconds) {
  const wholeSeconds = String(Math.floor(seconds % 60)).padStart(2, '0');
  return `${Math.floor(seconds / 60)}:${wholeSeconds}`;
}

function showProgress() {
  const { currentTime, duration } = audio;
  player.querySelector('progress').value = duration
    ? currentTime / duration
    : 0;
  player.querySelector('#elapsed').textContent = formatTime(currentTime);
  player.querySelector('#duration').textContent = duration
    ? formatTime(duration)
    : '';
}

/** Counts days by the listener's own calendar, as the app does. */
function describeUseBy(useBy) {
  const midnight = new Date(`${useBy}T00:00`);
  const days = Math.round(
    (midnight - new Date().setHours(0, 0, 0, 0)) / DAY_MS,
  );
  const date = midnight.toLocaleDateString(lang, { dateStyle: 'long' });

  if (days < 0) {
    return { urgency: 'past', text: strings.passed.replace('{date}', date) };
  }
  if (days === 0) return { urgency: 'soon', text: strings.today };
  if (days === 1) return { urgency: 'soon', text: strings.inOneDay };
  if (days <= NEAR_DAYS) {
    return { urgency: 'soon', text: strings.inDays.replace('{count}', days) };
  }
  return { urgency: '', text: strings.useBy.replace('{date}', date) };
}

/** Returns the warning to speak, if the date needs one. */
function showUseBy(useBy) {
  badge.hidden = !useBy;
  if (!useBy) return null;

  const { urgency, text } = describeUseBy(useBy);
  badge.className = `badge ${urgency}`;
  badge.querySelector('span').textContent = text;
  return urgency ? text : null;
}

/** Resolves to whether the text was spoken to its end. */
function speak(text) {
  if (!speechSynthesis) return Promise.resolve(false);

  return new Promise(resolve => {
    // A browser that may not speak can drop the utterance without any event.
    const timer = setTimeout(() => {
      resolve(false);
      speechSynthesis.cancel();
    }, SPEECH_START_MS);
    const utterance = new window.SpeechSynthesisUtterance(text);
    utterance.lang = lang;
    for (const event of ['start', 'end', 'error']) {
      utterance.addEventListener(event, () => clearTimeout(timer));
    }
    utterance.onend = () => resolve(true);
    utterance.onerror = () => resolve(false);
    speechSynthesis.speak(utterance);
  });
}

/** Has a screen reader say the text, and leaves it time to do so. */
async function announce(text) {
  const announcer = document.querySelector('[role=alert]');
  announcer.textContent = text;
  await new Promise(resolve => setTimeout(resolve, ANNOUNCEMENT_MS));
  announcer.textContent = '';
}

/** Returns the share as it is now, or the message that says why it cannot play. */
async function fetchShare() {
  try {
    const response = await fetch(window.location.pathname, {
      headers: { Accept: 'application/json' },
      signal: window.AbortSignal.timeout(SERVER_TIMEOUT_MS),
    });
    if ([404, 410].includes(response.status)) return { failure: strings.gone };
    if (!response.ok) return { failure: strings.serverFailed };
    return { share: await response.json() };
  } catch (error) {
    console.warn(error);
    return { failure: navigator.onLine ? strings.noAnswer : strings.offline };
  }
}

function pause() {
  playback?.abort();
  playback = null;
  isChecked = false;
  audio.pause();
  speechSynthesis?.cancel();
  showLabel('play');
}

function fail(message) {
  pause();
  showStatus(message);
}

/** Every way to play comes here and asks the server, so an old dose is never repeated. */
async function play(secondsBack = 0) {
  pause();
  playback = new AbortController();
  const { signal } = playback;
  status.textContent = '';
  showLabel('loading');
  // Safari lets audio start after a wait only if it was loaded during the press.
  if (!audio.src) audio.load();

  const { share, failure } = await fetchShare();
  if (signal.aborted) return;
  if (failure) {
    fail(failure);
    return;
  }

  document.querySelector('h1').textContent =
    share.title.trim() || strings.untitled;
  const mediaPath = new URL(share.mediaUrl).pathname;
  if (audio.error || audio.getAttribute('src') !== mediaPath) {
    audio.src = mediaPath;
  } else if (secondsBack) {
    audio.currentTime = Math.max(0, audio.currentTime - secondsBack);
  }
  showLabel('pause');

  const warning = showUseBy(share.useBy);
  if (warning && warning !== heardWarning) {
    const wasSpoken = await speak(warning);
    if (!wasSpoken && !signal.aborted) await announce(warning);
    if (signal.aborted) return;
    heardWarning = warning;
  }

  try {
    isChecked = true;
    await audio.play();
  } catch (error) {
    console.warn(error);
    if (!signal.aborted) fail(strings.playFailed);
  }
}

audio.addEventListener('play', () => {
  // The browser's own controls can resume the audio without our handlers.
  if (!isChecked && !audio.paused) play();
});
audio.addEventListener('pause', () => {
  if (isChecked && audio.paused) pause();
});
audio.addEventListener('ended', () => (heardWarning = null));
audio.addEventListener('error', () => fail(strings.playFailed));
audio.addEventListener('timeupdate', showProgress);
audio.addEventListener('durationchange', showProgress);

pill.addEventListener('click', () => (playback ? pause() : play()));
player
  .querySelector('#back')
  .addEventListener('click', () => play(BACK_SECONDS));
navigator.mediaSession?.setActionHandler('play', () => play());
navigator.mediaSession?.setActionHandler('seekbackward', () =>
  play(BACK_SECONDS),
);
window.addEventListener('pagehide', pause);

showUseBy(badge.dataset.useBy);
pill.parentElement.hidden = false;
player.hidden = false;
