import type { ReactElement, ReactNode } from 'react';

type Props = { title: string; children: ReactNode };

export default function PanelCard({ title, children }: Props): ReactElement {
  return (
    <section className="card">
      <h2>{title}</h2>
      {children}
    </section>
  );
}
