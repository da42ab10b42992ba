/* global document, window */
const pill = document.querySelector('.pill');
const status = document.querySelector('[role=status]');
const speech = window.speechSynthesis;
// One utterance each, because some browsers cut a long one short.
const parts = [...document.querySelectorAll('h1, article h2, article p, #end')];

let currentUtterance = null;
let startIndex = 0;

function show(label, spokenPart) {
  for (const span of pill.children) span.hidden = span.dataset.label !== label;
  for (const part of parts) {
    part.classList.toggle('spoken', part === spokenPart);
  }
  spokenPart?.scrollIntoView({ block: 'nearest' });
}

function stop() {
  currentUtterance = null;
  startIndex = 0;
  speech.cancel();
  show('replay');
}

function speakFrom(index) {
  const part = parts[index];
  if (!part) {
    stop();
    return;
  }

  const utterance = new window.SpeechSynthesisUtterance(part.textContent);
  utterance.lang = part.closest('[lang]').lang;
  // A cancelled utterance still reports its end or an error, which must be ignored.
  utterance.onend = () => {
    if (utterance === currentUtterance) speakFrom(index + 1);
  };
  utterance.onerror = ({ error }) => {
    if (utterance !== currentUtterance) return;
    stop();
    if (error === 'canceled' || error === 'interrupted') return;
    status.textContent = status.dataset.failure;
    status.scrollIntoView({ block: 'nearest' });
  };

  currentUtterance = utterance;
  status.textContent = '';
  show('stop', part);
  speech.speak(utterance);
}

/** A silent page stays silent, because a screen reader may be reading the heading. */
function jumpTo(heading) {
  const index = parts.indexOf(heading);
  if (currentUtterance) {
    stop();
    speakFrom(index);
  } else {
    startIndex = index;
    show('listen');
  }
}

if (speech) {
  pill.parentElement.hidden = false;
  pill.addEventListener('click', () =>
    currentUtterance ? stop() : speakFrom(startIndex),
  );
  for (const link of document.querySelectorAll('#sections a')) {
    link.addEventListener('click', () =>
      jumpTo(document.querySelector(link.hash)),
    );
  }
  window.addEventListener('pagehide', stop);
}
