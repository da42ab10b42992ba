/* global document, window */
const article = document.querySelector('article');
const button = document.querySelector('button');
const status = document.querySelector('[role=status]');
const speech = window.speechSynthesis;
let isSpeaking = false;

function showSpeaking(value) {
  isSpeaking = value;
  button.classList.toggle('speaking', value);
  button.textContent = value ? button.dataset.stop : button.dataset.listen;
}

function stop() {
  speech.cancel();
  showSpeaking(false);
}

function fail({ error }) {
  if (error === 'canceled' || error === 'interrupted') return;
  stop();
  status.textContent = status.dataset.failure;
}

function listen() {
  status.textContent = '';
  showSpeaking(true);
  // A paragraph at a time, because some browsers cut a long utterance short.
  const parts = [...article.querySelectorAll('h1, .card p')];
  for (const part of parts) {
    const utterance = new window.SpeechSynthesisUtterance(part.textContent);
    utterance.lang = article.lang;
    utterance.onerror = fail;
    if (part === parts.at(-1)) utterance.onend = () => showSpeaking(false);
    speech.speak(utterance);
  }
}

if (speech) {
  button.hidden = false;
  button.addEventListener('click', () => (isSpeaking ? stop() : listen()));
  window.addEventListener('pagehide', stop);
}
