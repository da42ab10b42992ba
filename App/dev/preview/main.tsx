import './fonts.css';
import './page.css';

import { createRoot } from 'react-dom/client';

import icon from '../../assets/icon.svg';
import PhoneFrame from './frame/PhoneFrame';
import { reportFrameAsWindow } from './frame/screen';
import DevPanel from './panel/DevPanel';

const container = document.getElementById('preview');
if (!container) throw new Error('index.html has no #preview');

reportFrameAsWindow();
createRoot(container).render(
  <>
    <link rel="icon" href={icon} />
    <PhoneFrame />
    <DevPanel />
  </>,
);
