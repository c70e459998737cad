import type { PropsWithChildren } from 'react';

type Props = PropsWithChildren<{ title: string; hint: string }>;

export function Panel({ title, hint, children }: Props) {
  return (
    <section className="panel" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <p>{hint}</p>
      </header>
      {children}
    </section>
  );
}
