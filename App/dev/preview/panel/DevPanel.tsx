import './panel.css';

import type { ReactElement } from 'react';

import { PHONE_ID } from '../state';
import OutputCard from './OutputCard';
import PhoneCard from './PhoneCard';
import SentCard from './SentCard';
import TagsCard from './TagsCard';
import TroubleCard from './TroubleCard';

const OTHER_PHONE_ID = PHONE_ID === '1' ? '2' : '1';

export default function DevPanel(): ReactElement {
  return (
    <aside aria-label="Dev panel" className="panel">
      <div className="introduction">
        <p>
          <strong>Dev panel.</strong> A browser has no NFC, so the tags are
          here. Make a blank one and hold it to the phone.
        </p>
        <a href={`?phone=${OTHER_PHONE_ID}`} target="_blank">
          Open phone {OTHER_PHONE_ID}
        </a>
      </div>
      <div className="column">
        <TagsCard />
        <SentCard />
      </div>
      <div className="column">
        <OutputCard />
        <PhoneCard />
        <TroubleCard />
      </div>
    </aside>
  );
}
