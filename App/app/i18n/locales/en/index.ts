import backup from './backup.json';
import common from './common.json';
import family from './family.json';
import home from './home.json';
import memo from './memo.json';
import places from './places.json';
import plans from './plans.json';
import recording from './recording.json';
import scan from './scan.json';
import sharing from './sharing.json';

export default {
  ...common,
  ...recording,
  ...memo,
  ...home,
  ...scan,
  ...backup,
  ...plans,
  ...sharing,
  ...places,
  ...family,
  questions: {
    ...common.questions,
    ...recording.questions,
    ...memo.questions,
    ...home.questions,
    ...scan.questions,
    ...backup.questions,
    ...plans.questions,
    ...sharing.questions,
    ...places.questions,
    ...family.questions,
  },
  errors: {
    ...common.errors,
    ...recording.errors,
    ...memo.errors,
    ...home.errors,
    ...scan.errors,
    ...backup.errors,
    ...plans.errors,
    ...sharing.errors,
    ...places.errors,
    ...family.errors,
  },
};
