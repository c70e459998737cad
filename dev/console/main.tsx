/// <reference types="vite/client" />
import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { ClockPanel } from './ClockPanel';
import { Phone } from './Phone';
import './console.css';

const panels = import.meta.glob<ComponentType>('./panels/*.tsx', {
  eager: true,
  import: 'default',
});

createRoot(document.getElementById('console') as HTMLElement).render(
  <>
    <header>
      <h1>TidyPenny dev console</h1>
      <p>Two phones, and the outside world that they deal with.</p>
    </header>
    <main>
      <div className="phones">
        <Phone device="parent" title="Parent’s phone" />
        <Phone device="child" title="Child’s phone" />
      </div>
      <div className="panels">
        <ClockPanel />
        {Object.entries(panels).map(([path, Each]) => (
          <Each key={path} />
        ))}
      </div>
    </main>
  </>,
);
