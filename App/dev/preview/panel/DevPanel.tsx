import './panel.css';

import type { ReactElement } from 'react';

import { PHONE_ID } from '../state';
import FailuresCard from './FailuresCard';
import OutputCard from './OutputCard';
import PhoneCard from './PhoneCard';
import SentCard from './SentCard';
import TagsCard from './TagsCard';
import TimeCard from './TimeCard';

const OTHER_PHONE_IDS = ['1', '2', '3'].filter(id => id !== PHONE_ID);

export default function DevPanel(): ReactElement {
  return (
    <aside aria-label="Dev panel" className="panel">
      <div className="introduction">
        <p>
          <strong>Dev panel.</strong> A browser has no NFC, so the tags are
          here. Make a blank one and hold it to the phone.
        </p>
        {OTHER_PHONE_IDS.map(id => (
          <a key={id} href={`?phone=${id}`} target="_blank">
            Open phone {id}
          </a>
        ))}
      </div>
      <div className="column">
        <TagsCard />
        <SentCard />
        <TimeCard />
      </div>
      <div className="column">
        <OutputCard />
        <PhoneCard />
        <FailuresCard />
      </div>
    </aside>
  );
}
