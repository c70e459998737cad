import { Activity, useState, type ComponentType } from 'react';

/** Shows one panel at a time. A hidden one keeps its state, and stops polling. */
export function Tabs({ panels }: { panels: Record<string, ComponentType> }) {
  const names = Object.keys(panels);
  const [shown, setShown] = useState(names[0]);
  return (
    <div>
      <div role="tablist">
        {names.map(name => (
          <button
            key={name}
            role="tab"
            aria-selected={name === shown}
            onClick={() => setShown(name)}
          >
            {name}
          </button>
        ))}
      </div>
      <div role="tabpanel" aria-label={shown}>
        {Object.entries(panels).map(([name, Each]) => (
          <Activity key={name} mode={name === shown ? 'visible' : 'hidden'}>
            <Each />
          </Activity>
        ))}
      </div>
    </div>
  );
}
