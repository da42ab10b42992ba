import type { ReactElement } from 'react';

import { blankTag } from '@dev/standIns/tags';

import { holdTag } from '../phone';
import { addTag, savedTags, withAutoSave } from '../savedTags';
import useObservableState from '../useObservableState';
import describeTag from './describeTag';
import PanelCard from './PanelCard';
import TagFromBytesForm from './TagFromBytesForm';
import useScrollToEnd from './useScrollToEnd';

export default function TagsCard(): ReactElement {
  const { tags } = useObservableState(savedTags);
  const list = useScrollToEnd<HTMLOListElement>(tags.length);

  return (
    <PanelCard title="Tags">
      <ol ref={list} className="tags">
        {tags.map((tag, index) => {
          const { kind, content } = describeTag(tag);
          return (
            <li
              key={tag.uid}
              className="row"
              title={`UID ${tag.uid}, ${tag.bytes.length} of ${tag.capacity} bytes`}
            >
              <div>
                <strong>
                  {tag.name ?? kind}
                  {tag.locked && ', locked'}
                </strong>
                <small>{content}</small>
              </div>
              <button onClick={() => holdTag(withAutoSave(tag, index))}>
                Hold tag {index + 1}
              </button>
            </li>
          );
        })}
      </ol>
      <button className="primary" onClick={() => addTag(blankTag())}>
        New blank tag
      </button>
      <TagFromBytesForm />
    </PanelCard>
  );
}
