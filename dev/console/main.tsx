/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import CardTerminalPanel from './panels/CardTerminalPanel';
import CheckoutsPanel from './panels/CheckoutsPanel';
import ClockPanel from './panels/ClockPanel';
import DemoFamilyPanel from './panels/DemoFamilyPanel';
import MarketPanel from './panels/MarketPanel';
import ProvidersPanel from './panels/ProvidersPanel';
import TextsPanel from './panels/TextsPanel';
import { Phone } from './Phone';
import { Tabs } from './Tabs';
import './console.css';

const OUTSIDE_WORLD = {
  Texts: TextsPanel,
  Checkouts: CheckoutsPanel,
  'Card terminal': CardTerminalPanel,
  Market: MarketPanel,
  Providers: ProvidersPanel,
};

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
        <DemoFamilyPanel />
        <ClockPanel />
        <Tabs panels={OUTSIDE_WORLD} />
      </div>
    </main>
  </>,
);
