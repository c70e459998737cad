import { resetPhone, type Device } from './phones';

export function Phone({ device, title }: { device: Device; title: string }) {
  const address = `/?device=${device}`;
  return (
    <figure className="phone">
      <figcaption>
        <strong>{title}</strong>
        <button onClick={() => resetPhone(device)}>Reset</button>
        <a href={address} target="_blank">
          Open in a tab
        </a>
      </figcaption>
      <iframe name={device} title={title} src={address} />
    </figure>
  );
}
